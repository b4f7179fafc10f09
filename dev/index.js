import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createAlarmSoundService } from '@/services/alarmSound';
import { createAudioService } from '@/services/audio';
import { createExportFileService } from '@/services/exportFiles';
import { createMediaFileService } from '@/services/mediaFiles';
import { createPhotoService } from '@/services/photos';
import { createEmulatorClients } from './createEmulatorClients';
import { getEmulatorHost } from './emulatorHost';
import { createFakeServices } from './fakes/createFakeServices';
import { AccountPicker } from './menu/AccountPicker';
import { DevMenu } from './menu/DevMenu';
import { preparePreview } from './preview/preparePreview';

const isPreview = Platform.OS === 'web';

/** Returns the production services that work in Expo Go but not in a browser. */
function createPhoneServices() {
  return {
    audio: createAudioService(),
    exportFiles: createExportFileService(),
    mediaFiles: createMediaFileService(),
    photos: createPhotoService(),
  };
}

const services = {
  ...createFakeServices(),
  ...(isPreview ? {} : createPhoneServices()),
  alarmSound: createAlarmSoundService(),
  firebase: createEmulatorClients({
    host: getEmulatorHost(),
    persistence: isPreview ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  }),
};

if (isPreview) preparePreview();
globalThis.fetch = services.network.wrapFetch(globalThis.fetch);
// Lets the debugger console and the preview tests control the fakes.
globalThis.devServices = services;

registerRootComponent(() => (
  <App services={services}>
    <AccountPicker />
    <DevMenu />
  </App>
));
