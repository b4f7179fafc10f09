import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/**
 * Exposes `hostRuntime`: Node's network globals, which the React Native preset replaces with stubs,
 * and the servers, which cannot load inside that preset.
 */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.hostRuntime = {
      networkGlobals: { fetch, Headers, Request, Response, AbortController, AbortSignal },
      ...(await import('./isolatedFirestore.mjs')),
      ...(await import('./startBackend.mjs')),
      ...(await import('./startModelServer.mjs')),
    };
  }
}
