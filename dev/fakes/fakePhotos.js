import { createStore } from 'zustand';
import samplePhoto from './samplePhoto.json';

/** Returns a PhotoService whose camera and library both give a drawn landscape. */
export function createFakePhotos() {
  const store = createStore(() => ({ isPermissionGranted: true }));

  return {
    store,
    requestCameraPermission: async () => store.getState().isPermissionGranted,
    pickPhoto: async () => samplePhoto,
  };
}
