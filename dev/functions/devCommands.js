import { seedAccount } from './seed/seedAccount.js';
import { setSubscription } from './seed/setSubscription.js';
import { TEST_ACCOUNTS } from './seed/testAccounts.js';

async function seedTestAccounts(dependencies) {
  await Promise.all(TEST_ACCOUNTS.map((account) => seedAccount(dependencies, account)));
}

/** What `npm run dev` and the dev menu can run on the backend. */
export const DEV_COMMANDS = { seedTestAccounts, setSubscription };
