import '../../dev/functions/setEmulatorEnvironment';
import { setTimeout as sleep } from 'node:timers/promises';
import { api, jobs } from '@morrow/functions';
import { createFirebaseDependencies } from '@morrow/functions/createFunctions';
import { getFunctionUrl } from '../../dev/functions/emulators';
import { postEntryWithReply } from '../support/entryFixtures';
import { createTestAccount } from '../support/testAccount.mjs';

const POLL_INTERVAL_MS = 200;

it('deploys every function in europe-west1', () => {
  const regions = [api, ...Object.values(jobs)].map(({ __endpoint }) => String(__endpoint.region));

  expect(new Set(regions)).toEqual(new Set(['europe-west1']));
});

it('remembers a fact through the Functions and Cloud Tasks emulators', async () => {
  const account = await createTestAccount({
    dependencies: createFirebaseDependencies(),
    apiUrl: getFunctionUrl('api'),
  });
  await postEntryWithReply(account, { text: 'I am allergic to shellfish.' });
  while ((await account.listDocuments({ collection: 'memoryFacts' })).length === 0)
    await sleep(POLL_INTERVAL_MS);

  const { text } = await postEntryWithReply(account, { text: 'Should I try the shellfish?' });

  expect(text).toMatch(/allergic to shellfish/i);
}, 120_000);
