import { startBackend } from './startBackend.mjs';

/** Returns an object that holds a new backend during each test of the calling file. */
export function setUpBackend() {
  const backend = {};
  beforeEach(async () => {
    Object.assign(backend, await startBackend());
  });
  afterEach(() => backend.stopServer());
  return backend;
}
