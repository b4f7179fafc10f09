/**
 * The collections outside `users/{uid}`, which no client can read. Each document names its owner in
 * a `uid` field.
 */
export const ROOT_COLLECTIONS = {
  appleTokens: 'appleTokens',
  purchases: 'purchases',
};
