export function DeviceSection() {
  return null;
}
