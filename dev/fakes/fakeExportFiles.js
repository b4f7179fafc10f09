export function createFakeExportFiles() {
  return {};
}
