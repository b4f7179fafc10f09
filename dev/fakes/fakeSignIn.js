import { createStore } from 'zustand';
import { buildTestIdToken } from '../functions/seed/testAccounts.js';

/** Returns a SignInService that signs in `email` if it is set, and otherwise opens AccountPicker. */
export function createFakeSignIn() {
  const store = createStore(() => ({ email: null, isFailing: false, resolveEmail: null }));

  async function requestEmail() {
    const email = await new Promise((resolveEmail) => store.setState({ resolveEmail }));
    store.setState({ resolveEmail: null });
    return email;
  }

  return {
    store,
    async requestTokens() {
      if (store.getState().isFailing) throw new Error('Simulated sign-in failure');

      const email = store.getState().email ?? (await requestEmail());
      return email && { idToken: buildTestIdToken(email) };
    },
  };
}
