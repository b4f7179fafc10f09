import AsyncStorage from '@react-native-async-storage/async-storage';
import { OAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import { buildJsonRequest, createApiClient } from '@/services/apiClient';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { openSession } from '@/storage/openSession';
import { createStorageArea } from '@/storage/storageArea';
import { SIGNED_IN_UID_KEY, STORAGE_AREAS } from '@/storage/storageKeys';
import { clearDevice } from './clearDevice';

async function fetchIsAccountDeleted(apiUrl, uid) {
  const response = await fetch(`${apiUrl}/getAccountStatus`, buildJsonRequest({ uid }));
  return (await response.json()).isDeleted;
}

/** Returns the controller that opens and closes the Session as the user signs in and out. */
export function createAuthController(services) {
  const { firebase, crashReporter } = services;
  const store = createStore(() => ({ isRestored: false, session: null, restoreError: null }));

  async function startSession(uid) {
    const session = await openSession({ services, uid, onAccountDeleted: () => signOutUser(uid) });
    store.setState({ session });
  }

  async function endSession() {
    store.getState().session.closeSession();
    store.setState({ session: null });
    await AsyncStorage.removeItem(SIGNED_IN_UID_KEY);
  }

  async function signOutUser(uid) {
    const { session } = store.getState();
    if (session?.uid !== uid) return;

    session.blockSaving();
    await Promise.all([endSession(), signOut(firebase.auth)]);
    await clearDevice(services, uid);
  }

  /** Unless the account is deleted, unsent writes, drafts and alarms stay for the next sign-in. */
  async function handleRevokedSignIn(uid) {
    await endSession();
    await createStorageArea(uid, STORAGE_AREAS.queries).removeAllItems();
    if (await fetchIsAccountDeleted(firebase.apiUrl, uid)) await clearDevice(services, uid);
  }

  function handleAuthStateChange(authUser) {
    const uid = store.getState().session?.uid;
    if (uid && authUser?.uid !== uid) handleRevokedSignIn(uid).catch(crashReporter.reportError);
  }

  /** Firebase Auth makes a request before it reports its user, so the uid is stored separately. */
  async function restoreSession() {
    try {
      // The receiving app may read an export after the share sheet closes, so it stays until now.
      services.exportFiles.deleteAllFiles();
      const uid = await AsyncStorage.getItem(SIGNED_IN_UID_KEY);
      if (uid) await startSession(uid);
      store.setState({ isRestored: true });
    } catch (restoreError) {
      store.setState({ restoreError });
    }
  }

  return {
    store,

    /**
     * Resolves without a session if the user cancels.
     *
     * @param {'apple' | 'google'} provider
     */
    async signIn(provider) {
      const tokens = await services.signIn.requestTokens(provider);
      if (!tokens) return;

      const { idToken, rawNonce, appleRefreshToken } = tokens;
      const credential = new OAuthProvider(`${provider}.com`).credential({ idToken, rawNonce });
      const { uid } = (await signInWithCredential(firebase.auth, credential)).user;
      const api = createApiClient({ firebase, uid });
      await api.callRoute('createUser', { timezone: getDeviceTimeZone() });
      if (appleRefreshToken)
        await api.callRoute('saveAppleToken', { refreshToken: appleRefreshToken });
      await AsyncStorage.setItem(SIGNED_IN_UID_KEY, uid);
      await startSession(uid);
    },

    /** Signs out and removes the user's data from this device. */
    signOut: () => signOutUser(store.getState().session.uid),

    /** Deletes the account on the server, then signs out. */
    async deleteAccount() {
      const { api, uid } = store.getState().session;
      await api.callRoute('deleteAll');
      await signOutUser(uid);
    },

    /** Restores the stored session and follows Firebase Auth. Returns a function that stops both. */
    startController() {
      const subscription = restoreSession().then(() =>
        onAuthStateChanged(firebase.auth, handleAuthStateChange),
      );
      return () => {
        subscription.then((unsubscribe) => {
          unsubscribe();
          store.getState().session?.closeSession();
        });
      };
    },
  };
}
