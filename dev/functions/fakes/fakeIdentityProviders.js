/** The fake SignInService bypasses the OAuth routes, so only revocation reaches this fake. */
export function createFakeIdentityProviders() {
  const revokedTokens = [];
  return {
    apple: {
      revokedTokens,
      async revokeToken(refreshToken) {
        revokedTokens.push(refreshToken);
      },
    },
  };
}
