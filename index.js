import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '@/App';
import { registerHealthSyncTask } from '@/features/health/services/backgroundSync';
import { createAlarmSoundService } from '@/services/alarmSound';
import { createAudioService } from '@/services/audio';
import { createBillingService } from '@/services/billing';
import { createCrashReporter } from '@/services/crashReporter';
import { createDeviceLockService } from '@/services/deviceLock';
import { createExportFileService } from '@/services/exportFiles';
import { createFirebaseClients } from '@/services/firebase';
import { createHealthService } from '@/services/health';
import { createMediaFileService } from '@/services/mediaFiles';
import { createNetworkService } from '@/services/network';
import { createPhotoService } from '@/services/photos';
import { createPushService } from '@/services/push';
import { createSignInService } from '@/services/signIn';
import { createWatchService } from '@/services/watch';

const { slug, version, extra: config } = Constants.expoConfig;

const services = {
  crashReporter: createCrashReporter({ dsn: config.sentryDsn, release: `${slug}@${version}` }),
  alarmSound: createAlarmSoundService(),
  audio: createAudioService(),
  billing: createBillingService(),
  deviceLock: createDeviceLockService(),
  exportFiles: createExportFileService(),
  firebase: createFirebaseClients({
    ...config.firebase,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  health: createHealthService(),
  mediaFiles: createMediaFileService(),
  network: createNetworkService(),
  photos: createPhotoService(),
  push: createPushService(),
  signIn: createSignInService({ apiUrl: config.firebase.apiUrl }),
  watch: createWatchService(),
};

registerHealthSyncTask(services);
registerRootComponent(() => <App services={services} />);
