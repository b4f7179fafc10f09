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

  it.each([
    { code: 'auth/internal-error', message: 'An internal error has occurred.' },
    { code: 'auth/argument-error', message: 'Error fetching public keys for Google certs: 503' },
    { code: 'auth/argument-error', message: 'Error while making request: socket hang up.' },
  ])('does not answer "$message" with 401, which would sign the user out', async (outageError) => {
    await expect(authorizeToken(jest.fn().mockRejectedValue(outageError))).rejects.toBe(
      outageError,
    );
  });
});
