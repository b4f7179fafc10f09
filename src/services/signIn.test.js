import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createSignInService } from './signIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

let backend;
let signIn;

/** Approves at once. The code, and so the payload of the ID token, holds the nonce. */
const approvingProvider = {
  buildAuthorizationUrl({ state, nonce }) {
    const code = Buffer.from(JSON.stringify({ nonce })).toString('base64url');
    return `${backend.apiUrl}/signInCallback?state=${state}&code=${code}`;
  },
  exchangeCode: async (code) => ({ idToken: `header.${code}.signature` }),
};

async function followRedirects(url, returnUrl) {
  if (url.startsWith(returnUrl)) return { type: 'success', url };
  const response = await fetch(url, { redirect: 'manual' });
  return followRedirects(response.headers.get('Location'), returnUrl);
}

function setCallbackQuery(buildQuery) {
  backend.dependencies.identityProviders.apple = {
    buildAuthorizationUrl: ({ state }) => `${backend.apiUrl}/signInCallback?${buildQuery(state)}`,
  };
}

beforeEach(async () => {
  const identityProviders = { apple: approvingProvider, google: approvingProvider };
  backend = await globalThis.hostRuntime.startBackend({ identityProviders });
  signIn = createSignInService({ apiUrl: backend.apiUrl });
  openAuthSessionAsync.mockImplementation(followRedirects);
});
afterEach(() => backend.stopServer());

describe('requestTokens', () => {
  it("resolves to a rawNonce whose SHA-256 is the nonce in Apple's ID token", async () => {
    const { idToken, rawNonce } = await signIn.requestTokens('apple');

    const { nonce } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
    expect(nonce).toBe(createHash('sha256').update(rawNonce).digest('hex'));
  });

  it("resolves to Google's ID token alone", async () => {
    expect(await signIn.requestTokens('google')).toEqual({ idToken: expect.any(String) });
  });

  it.each(['cancel', 'dismiss'])('resolves to null when the browser reports %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await signIn.requestTokens('apple')).toBeNull();
  });

  it("resolves to null when the user declines on the provider's page", async () => {
    setCallbackQuery((state) => `state=${state}&error=user_cancelled_authorize`);

    expect(await signIn.requestTokens('apple')).toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    setCallbackQuery(() => 'state=other&code=123');

    await expect(signIn.requestTokens('apple')).rejects.toThrow('state_mismatch');
  });

  it('rejects when the provider refuses the code', async () => {
    backend.dependencies.identityProviders.apple = {
      ...approvingProvider,
      exchangeCode: async () => null,
    };

    await expect(signIn.requestTokens('apple')).rejects.toThrow('responded with 400');
  });
});
