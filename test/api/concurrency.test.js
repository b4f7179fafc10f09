import { postEntryWithReply } from '../support/entryFixtures';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

function listEntries(account) {
  return account.listDocuments({ collection: 'entries', orderBy: ['createdAt', 'asc'] });
}

it("keeps each user's entry apart when 50 users write the same id at once", async () => {
  const accounts = await Promise.all(Array.from({ length: 50 }, () => backend.createAccount()));

  await Promise.all(
    accounts.map((account) => postEntryWithReply(account, { id: 'same-id', text: account.uid })),
  );

  expect(await Promise.all(accounts.map(listEntries))).toMatchObject(
    accounts.map(({ uid }) => [{ text: uid }, { author: 'coach' }]),
  );
});

it('keeps the entries and replies of one user who writes on two phones at once', async () => {
  const account = await backend.createAccount();

  await Promise.all(
    ['First phone', 'Second phone'].map((text) => postEntryWithReply(account, { text })),
  );

  expect(await listEntries(account)).toMatchObject([
    { text: 'First phone' },
    { author: 'coach' },
    { text: 'Second phone' },
    { author: 'coach' },
  ]);
});
