export function createFakeFileStore() {
  return {};
}
