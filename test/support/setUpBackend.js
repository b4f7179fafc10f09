import { isolatedFirestore } from './isolatedFirestore.mjs';
import { startBackend } from './startBackend.mjs';

/** Returns an object that holds a new backend during each test of the calling file. */
export function setUpBackend() {
  const backend = {};
  beforeEach(async () => {
    Object.assign(backend, await startBackend({ firestore: isolatedFirestore }));
  });
  afterEach(() => backend.stopServer());
  return backend;
}
