import { postEntryWithReply } from '../support/entryFixtures';
import { readFacts } from '../support/factFixtures.mjs';
import { editEntryText, postAnalyzedEntry } from '../support/memoryActions';
import { setUpBackend } from '../support/setUpBackend';

const FACT_TEXT = 'Allergic to shellfish';

const backend = setUpBackend();
let account;
let entryId;
let factId;

beforeEach(async () => {
  account = await backend.createAccount();
  entryId = await postAnalyzedEntry(backend, account, { text: FACT_TEXT });
  [{ id: factId }] = await readFacts(account);
});

async function readTextsAfterTasks() {
  await backend.runPendingTasks();
  return (await readFacts(account)).map(({ text }) => text);
}

function getOffsetInstant(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

describe('forgetFact', () => {
  it('stores no word of the fact', async () => {
    await account.callRoute('forgetFact', { factId });

    const documents = await Promise.all(
      ['memoryFacts', 'forgottenFacts'].map((collection) => account.listDocuments({ collection })),
    );
    expect(JSON.stringify(documents)).not.toMatch(/allerg|shellfish/i);
  });

  it('extracts only the other facts when the source entry is reworded', async () => {
    await account.callRoute('forgetFact', { factId });

    await editEntryText(
      account,
      entryId,
      'Diagnosed with a shellfish allergy. Training for a 10 km.',
    );

    expect(await readTextsAfterTasks()).toEqual(['Training for a 10 km']);
  });

  it('blocks the fact when it is forgotten between an edit and its analysis', async () => {
    await editEntryText(account, entryId, `${FACT_TEXT}!`);

    await account.callRoute('forgetFact', { factId });

    expect(await readTextsAfterTasks()).toEqual([]);
  });

  it('blocks the fact in an earlier entry that is analysed late', async () => {
    await postEntryWithReply(account, {
      text: 'I am badly allergic to shellfish',
      createdAt: getOffsetInstant(-60_000),
    });

    await account.callRoute('forgetFact', { factId });

    expect(await readTextsAfterTasks()).toEqual([]);
  });

  it('remembers the fact when a later entry states it again', async () => {
    await account.callRoute('forgetFact', { factId });

    await postEntryWithReply(account, { text: FACT_TEXT, createdAt: getOffsetInstant(60_000) });

    expect(await readTextsAfterTasks()).toEqual([FACT_TEXT]);
  });
});

describe('editFact', () => {
  const edit = { text: 'Dislikes prawns', category: 'other', isPinned: false };

  it('keeps the correction when the source entry is analysed again', async () => {
    await account.callRoute('editFact', { factId, ...edit });

    await editEntryText(account, entryId, 'I act allergic to shellfish');

    expect(await readTextsAfterTasks()).toEqual([edit.text]);
  });

  it('keeps a fact unpinned when the source entry is analysed again', async () => {
    await account.callRoute('editFact', { factId, ...edit, text: FACT_TEXT });

    await editEntryText(account, entryId, `${FACT_TEXT}!`);
    await backend.runPendingTasks();

    expect(await readFacts(account)).toMatchObject([{ isPinned: false }]);
  });

  it('deletes a corrected fact with its source entry', async () => {
    await account.callRoute('editFact', { factId, ...edit });

    await account.callRoute('deleteEntry', { id: entryId });

    expect(await readFacts(account)).toEqual([]);
  });

  it('refuses to edit a forgotten fact', async () => {
    await account.callRoute('forgetFact', { factId });

    expect(await account.callRoute('editFact', { factId, ...edit })).toMatchObject({ status: 404 });
  });
});
