export function createFakePush() {
  return { requestPermission: async () => {} };
}
