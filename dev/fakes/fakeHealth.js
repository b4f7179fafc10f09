export function createFakeHealth() {
  return { requestPermission: async () => {} };
}
