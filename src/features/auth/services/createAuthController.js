import AsyncStorage from '@react-native-async-storage/async-storage';
import { OAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import { createApiClient } from '@/services/apiClient';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { openSession } from '@/storage/openSession';
import { createStorageArea } from '@/storage/storageArea';
import { SIGNED_IN_UID_KEY, STORAGE_AREAS } from '@/storage/storageKeys';

/** Returns the controller that opens and closes the Session as the user signs in and out. */
export function createAuthController(services) {
  const { firebase } = services;
  const store = createStore(() => ({ isRestored: false, session: null, restoreError: null }));

  async function startSession(uid) {
    store.setState({
      session: await openSession({ services, uid, onAccountDeleted: signOutUser }),
    });
  }

  async function endSession(areasToClear) {
    const { session } = store.getState();
    if (!session) return;

    store.setState({ session: null });
    session.closeSession();
    for (const area of areasToClear) await createStorageArea(session.uid, area).removeAllItems();
    await AsyncStorage.removeItem(SIGNED_IN_UID_KEY);
  }

  async function signOutUser() {
    await endSession(Object.values(STORAGE_AREAS));
    await signOut(firebase.auth);
  }

  /** Firebase ended the sign-in. Unsent writes and drafts stay for that user's next sign-in. */
  function handleAuthStateChange(authUser) {
    if (authUser?.uid !== store.getState().session?.uid) endSession([STORAGE_AREAS.queries]);
  }

  /** Firebase Auth makes a request before it reports its user, so the uid is stored separately. */
  async function restoreSession() {
    try {
      const uid = await AsyncStorage.getItem(SIGNED_IN_UID_KEY);
      if (uid) await startSession(uid);
      store.setState({ isRestored: true });
    } catch (restoreError) {
      store.setState({ restoreError });
    }
  }

  return {
    store,
    /** Signs out and removes the user's data from this device. */
    signOut: signOutUser,

    /** Resolves without a session if the user cancels. @param {'apple' | 'google'} provider */
    async signIn(provider) {
      const tokens = await services.signIn.requestTokens(provider);
      if (!tokens) return;

      const credential = new OAuthProvider(`${provider}.com`).credential(tokens);
      const { uid } = (await signInWithCredential(firebase.auth, credential)).user;
      await createApiClient({ firebase, uid }).callRoute('createUser', {
        timezone: getDeviceTimeZone(),
      });
      await AsyncStorage.setItem(SIGNED_IN_UID_KEY, uid);
      await startSession(uid);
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
