import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '@/App';
import { createFirebaseClients } from '@/services/firebase';
import { createNetworkService } from '@/services/network';

const config = Constants.expoConfig.extra;

const services = {
  firebase: createFirebaseClients({
    ...config.firebase,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  network: createNetworkService(),
};

registerRootComponent(() => <App services={services} />);
