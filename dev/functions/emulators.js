import { REGION } from '@morrow/functions/config';

export const PROJECT_ID = 'demo-morrow';
export const LOOPBACK_HOST = '127.0.0.1';

/** Equal to the ports in firebase.dev.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  // Stops Google's libraries from probing the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
};

export function getFunctionUrl(functionName, host = LOOPBACK_HOST) {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}/${functionName}`;
}
