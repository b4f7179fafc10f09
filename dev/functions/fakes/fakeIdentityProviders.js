export function createFakeIdentityProviders() {
  return {};
}
