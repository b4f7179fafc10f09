import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import uuid from 'react-native-uuid';
import { App } from '@/App';
import { createEmulatorClients } from '../../dev/createEmulatorClients';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { LOOPBACK_HOST } from '../../dev/functions/emulators';

/** Parses JSON inside the test's realm, because Firestore refuses another realm's arrays. */
async function fetchFromHost(...request) {
  const response = await globalThis.hostRuntime.networkGlobals.fetch(...request);
  return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
}

/** Waits until the control with this accessible `name` is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  // Pressing in the same tick as the query leaves no render in between that could replace it.
  await waitFor(() => {
    fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  });
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
}

/**
 * Returns a driver for the whole app. Each test of the calling file gets an empty device with new
 * fakes in `services`, and a new `backend`.
 */
export function setUpApp() {
  const app = {
    renderApp: () => render(<App services={app.services} />),

    /** Unmounts and renders the app, keeping only what is stored on the device. */
    async restartApp() {
      await screen.unmountAsync();
      app.renderApp();
    },

    async signIn({ email }) {
      app.services.signIn.store.setState({ email });
      await pressControl('Continue with Google');
    },

    /** Creates an account, renders the app and signs in. Resolves to the account. */
    async openAccount(options) {
      const account = await app.backend.createAccount(options);
      app.renderApp();
      await app.signIn(account);
      return account;
    },

    setFakeState(serviceName, state) {
      act(() => app.services[serviceName].store.setState(state));
    },
  };

  beforeEach(async () => {
    // Responses from real servers arrive outside act(), and tests wait for their visible effect.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    setLogLevel('silent');
    await AsyncStorage.clear();

    const { startBackend, isolatedFirestore } = globalThis.hostRuntime;
    app.backend = await startBackend({ firestore: isolatedFirestore });
    const firebase = createEmulatorClients({
      host: LOOPBACK_HOST,
      projectId: isolatedFirestore.projectId,
      persistence: inMemoryPersistence,
      appName: uuid.v4(),
    });
    app.services = {
      ...createFakeServices(),
      crashReporter: { reportError: jest.fn() },
      firebase: { ...firebase, apiUrl: app.backend.apiUrl },
    };
    globalThis.fetch = app.services.network.wrapFetch(fetchFromHost);
  });

  afterEach(() => app.backend.stopServer());

  return app;
}
