import { createHash } from 'node:crypto';
import { decodeJwt } from 'jose';
import { revokeAppleToken } from '@morrow/functions/oauth/revokeAppleToken';
import { setUpBackend } from '../support/setUpBackend';
import { startIdentityServer } from '../support/startIdentityServer';

const CODE_VERIFIER = 'v'.repeat(64);

const backend = setUpBackend();
let identityServer;

beforeEach(async () => {
  identityServer = await startIdentityServer(`${backend.apiUrl}/signInCallback`);
  backend.dependencies.identityProviders = identityServer.identityProviders;
});
afterEach(() => identityServer.stopServer());

function hashVerifier(encoding) {
  return createHash('sha256').update(CODE_VERIFIER).digest(encoding);
}

async function fetchRedirectUrl(path, request) {
  const response = await fetch(`${backend.apiUrl}/${path}`, { ...request, redirect: 'manual' });
  return response.headers.get('Location');
}

/** Resolves to the parameters with which the backend sends the browser to `provider`. */
async function startSignIn(provider) {
  const query = new URLSearchParams({
    provider,
    state: 'abc',
    code_challenge: hashVerifier('base64url'),
  });
  return Object.fromEntries(new URL(await fetchRedirectUrl(`startSignIn?${query}`)).searchParams);
}

async function finishSignIn(fields) {
  const response = await fetch(`${backend.apiUrl}/finishSignIn`, {
    method: 'POST',
    body: new URLSearchParams({ codeVerifier: CODE_VERIFIER, ...fields }),
  });
  return response.json();
}

describe.each(['apple', 'google'])('sign-in with %s', (provider) => {
  it("passes the app's state to the provider", async () => {
    expect(await startSignIn(provider)).toMatchObject({ state: 'abc', response_type: 'code' });
  });

  it('returns an ID token whose nonce is the SHA-256 of the code verifier', async () => {
    const code = identityServer.issueCode(await startSignIn(provider));

    const { idToken } = await finishSignIn({ provider, code });

    expect(decodeJwt(idToken).nonce).toBe(hashVerifier('hex'));
  });

  it('returns no token for a code with another code verifier', async () => {
    const code = identityServer.issueCode(await startSignIn(provider));

    const result = await finishSignIn({ provider, code, codeVerifier: 'x'.repeat(64) });

    expect(result).toEqual({ error: expect.objectContaining({ code: 'invalid_grant' }) });
  });

  it('refuses a code that is already used', async () => {
    const code = identityServer.issueCode(await startSignIn(provider));
    await finishSignIn({ provider, code });

    const { error } = await finishSignIn({ provider, code });

    expect(error.code).toBe('invalid_grant');
  });
});

describe('signInCallback', () => {
  it.each([
    ['code=123&scope=email', 'code=123'],
    ['code=123&redirect_uri=other://app', 'code=123'],
    ['error=access_denied', 'error=access_denied'],
    ['error=invalid_client', 'error=server_error'],
  ])("forwards Google's query %s to the app as %s", async (query, expectedQuery) => {
    const url = await fetchRedirectUrl(`signInCallback?state=abc&${query}`);

    expect(url).toBe(`morrow://sign-in?state=abc&${expectedQuery}`);
  });

  it.each([
    ['code=123&user={"email":"a@example.com"}', 'code=123'],
    ['error=user_cancelled_authorize', 'error=access_denied'],
  ])("forwards Apple's form %s to the app as %s", async (form, expectedQuery) => {
    const body = new URLSearchParams(`state=abc&${form}`);

    const url = await fetchRedirectUrl('signInCallback', { method: 'POST', body });

    expect(url).toBe(`morrow://sign-in?state=abc&${expectedQuery}`);
  });
});

describe('revokeAppleToken', () => {
  it('revokes the refresh token that the sign-in returned', async () => {
    const account = await backend.createAccount();
    const code = identityServer.issueCode(await startSignIn('apple'));
    const { appleRefreshToken } = await finishSignIn({ provider: 'apple', code });
    await account.callRoute('saveAppleToken', { refreshToken: appleRefreshToken });

    await revokeAppleToken(backend.dependencies, account.uid);

    expect(identityServer.revokedTokens).toEqual(['test-refresh-token']);
  });

  it('sends no request for an account without an Apple token', async () => {
    await revokeAppleToken(backend.dependencies, 'uid-without-token');

    expect(identityServer.revokedTokens).toEqual([]);
  });

  it('logs a warning and resolves when Apple is unreachable', async () => {
    const account = await backend.createAccount();
    await account.callRoute('saveAppleToken', { refreshToken: 'test-refresh-token' });
    identityServer.identityProviders.apple.revokeToken = () => Promise.reject(new Error('Timeout'));

    await revokeAppleToken(backend.dependencies, account.uid);

    expect(backend.logRecords).toEqual([['Apple token revocation failed', expect.anything()]]);
  });
});
