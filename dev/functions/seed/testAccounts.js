/** The logins that the dev entry offers. Without `subscription`, an account has no user document. */
export const TEST_ACCOUNTS = [
  { label: 'New account', email: 'new@example.com' },
  {
    label: '90 days of history',
    email: 'history@example.com',
    subscription: 'active',
    historyDayCount: 90,
  },
  {
    label: 'Expired subscription',
    email: 'expired@example.com',
    subscription: 'expired',
    historyDayCount: 10,
  },
];

/** Returns the unsigned provider ID token with which the Auth emulator signs in `email`. */
export function buildTestIdToken(email) {
  return JSON.stringify({ sub: email, email, email_verified: true });
}
