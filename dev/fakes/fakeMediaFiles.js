export function createFakeMediaFiles() {
  return {};
}
