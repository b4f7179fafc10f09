import { authorizeRequest } from './authorizeRequest.js';

function authorizeToken(verifyIdToken) {
  const request = { get: () => 'Bearer id-token' };
  return authorizeRequest({ auth: { verifyIdToken } }, { request, access: 'token' });
}

describe('authorizeRequest', () => {
  // The Auth emulator always checks revocation, so no API test can catch a missing argument.
  it('checks whether the token is revoked', async () => {
    const verifyIdToken = jest.fn().mockResolvedValue({ uid: 'user' });

    await authorizeToken(verifyIdToken);

    expect(verifyIdToken).toHaveBeenCalledWith('id-token', true);
  });

  it('does not answer an Auth outage with 401, which would sign the user out', async () => {
    const outageError = { code: 'auth/internal-error' };

    await expect(authorizeToken(jest.fn().mockRejectedValue(outageError))).rejects.toBe(
      outageError,
    );
  });
});
