import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';

/**
 * @typedef {object} FirebaseClients
 * @property {import('firebase/auth').Auth} auth
 * @property {import('firebase/firestore/lite').Firestore} firestore
 * @property {string} apiUrl The address of the `api` function.
 */

/** @returns {FirebaseClients} */
export function createFirebaseClients({ apiKey, projectId, apiUrl, persistence, appName }) {
  const app = initializeApp({ apiKey, projectId }, appName);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), apiUrl };
}
