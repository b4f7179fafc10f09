import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { createFirebaseClients } from '@/services/firebase';
import { EMULATOR_PORTS, getFunctionUrl, PROJECT_ID } from './functions/emulators.js';

/** Returns the production Firebase clients, connected to the emulators on `host`. */
export function createEmulatorClients({ host, projectId = PROJECT_ID, persistence, appName }) {
  const clients = createFirebaseClients({
    apiKey: 'emulator',
    projectId,
    apiUrl: getFunctionUrl('api', host),
    persistence,
    appName,
  });
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  return clients;
}
