import { runJob } from '@morrow/functions/jobs/runJob';
import { jobs } from '@morrow/functions/registry';
import { seedAccount } from './seed/seedAccount.js';
import { setSubscription } from './seed/setSubscription.js';
import { TEST_ACCOUNTS } from './seed/testAccounts.js';

async function seedTestAccounts(dependencies) {
  await Promise.all(TEST_ACCOUNTS.map((account) => seedAccount(dependencies, account)));
}

/** Runs one user's task now, since scheduled functions never fire in the emulator. */
function runUserTask(dependencies, { uid, taskName }) {
  const task = jobs.find(({ name }) => name === taskName);
  return runJob(dependencies, task, { uid });
}

/** What `npm run dev` and the dev menu can run on the backend. */
export const DEV_COMMANDS = { runUserTask, seedTestAccounts, setSubscription };
