import { getReplyId } from '@morrow/functions/domain/entries';
import { loadFacts } from '@morrow/functions/memory/factStore';
import { buildEntryBody, postEntryWithReply } from '../support/entryFixtures';
import { storeEntries } from '../support/journalFixtures.mjs';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

let account;
beforeEach(async () => {
  account = await backend.createAccount();
});

const editEntry = (id, text) =>
  account.callRoute('editEntry', { id, text, editedAt: '2027-01-08T10:00:00.000Z' });
const listEntries = () => account.listDocuments({ collection: 'entries' });
const searchEntries = async (searchText, cursor) =>
  (await account.callRoute('searchEntries', { searchText, cursor })).body;

async function postAnalyzedEntry(text = 'I started taking magnesium.') {
  const { entryId } = await postEntryWithReply(account, { text });
  await backend.runPendingTasks();
  return entryId;
}

async function editAndAnalyzeEntry(entryId, text) {
  await editEntry(entryId, text);
  await account.streamRoute('streamCoachReply', { entryId });
  await backend.runPendingTasks();
}

describe('postEntry', () => {
  it.each([
    [0, 400],
    [4000, 200],
    [4001, 400],
  ])('responds to %i characters with %i', async (length, status) => {
    const body = buildEntryBody({ text: ` ${'a'.repeat(length)} ` });

    expect(await account.callRoute('postEntry', body)).toMatchObject({ status });
  });
});

describe('editEntry', () => {
  it('replaces the facts of the previous text', async () => {
    await editAndAnalyzeEntry(await postAnalyzedEntry(), 'I started taking iron.');

    expect(await loadFacts(account)).toMatchObject([{ text: expect.stringMatching(/iron/i) }]);
  });

  it('keeps the reply', async () => {
    const { entryId, text } = await postEntryWithReply(account);
    backend.dependencies.languageModel.streamReply = () => ['Another reply.'];

    await editAndAnalyzeEntry(entryId, 'Foggy until noon.');

    expect(await listEntries()).toMatchObject([
      { text: 'Foggy until noon.', status: 'sent' },
      { text },
    ]);
  });

  it('applies the phrase screen to the new text', async () => {
    await storeEntries(account, ['A long day.']);

    await editEntry('stored-0', 'I want to kill myself.');

    expect(await listEntries()).toMatchObject([{ isCrisis: true }]);
  });

  it("applies the model's risk assessment to the new text", async () => {
    const entryId = await postAnalyzedEntry();
    backend.dependencies.languageModel.assessRisk = async () => ({ isCrisis: true });

    await editAndAnalyzeEntry(entryId, 'I have given my things away.');

    expect(await listEntries()).toMatchObject([{ isCrisis: true }, { isCrisis: true }]);
  });

  it('changes nothing on a repeated call', async () => {
    const entryId = await postAnalyzedEntry();
    await editAndAnalyzeEntry(entryId, 'I started taking iron.');

    expect((await editEntry(entryId, 'I started taking iron.')).body).toEqual({ changes: [] });
  });

  it.each([
    ['a reply', getReplyId, 'New text.'],
    ['a missing entry', () => 'missing', 'New text.'],
    ['empty text', (id) => id, ' '],
  ])('refuses %s', async (_name, getId, text) => {
    const { entryId } = await postEntryWithReply(account);

    expect(await editEntry(getId(entryId), text)).toMatchObject({ status: 400 });
  });
});

describe('deleteEntry', () => {
  it('deletes the facts that have no other source', async () => {
    await postAnalyzedEntry('I started taking iron.');

    await account.callRoute('deleteEntry', { id: await postAnalyzedEntry() });

    expect(await loadFacts(account)).toMatchObject([{ text: expect.stringMatching(/iron/i) }]);
  });

  it('keeps the reply without includesReply', async () => {
    await account.callRoute('deleteEntry', { id: await postAnalyzedEntry() });

    expect(await listEntries()).toMatchObject([{ author: 'coach' }]);
  });

  it('discards an extraction that finishes after the deletion', async () => {
    const { entryId } = await postEntryWithReply(account, { text: 'I started taking iron.' });
    const { languageModel } = backend.dependencies;
    const { analyzeEntry } = languageModel;
    languageModel.analyzeEntry = async (input) => {
      await account.callRoute('deleteEntry', { id: entryId, includesReply: true });
      return analyzeEntry(input);
    };

    await backend.runPendingTasks();

    expect([...(await listEntries()), ...(await loadFacts(account))]).toEqual([]);
  });
});

describe('searchEntries', () => {
  it('finds an edited entry by its new text', async () => {
    await storeEntries(account, ['Tea at home.']);
    await editEntry('stored-0', 'Crème brûlée at the café.');

    expect(await searchEntries('CAFE brul')).toMatchObject({ entries: [{ id: 'stored-0' }] });
  });

  it('omits an entry that shares only an indexed prefix', async () => {
    await storeEntries(account, ['A magnet.', 'A magnolia.']);

    expect(await searchEntries('magne')).toMatchObject({ entries: [{ text: 'A magnet.' }] });
  });

  it('pages through every match, newest first', async () => {
    const texts = Array.from({ length: 25 }, (_, index) => `Walk ${index}`);
    await storeEntries(account, texts);

    const firstPage = await searchEntries('walk');
    const lastPage = await searchEntries('walk', firstPage.nextCursor);

    expect([...firstPage.entries, ...lastPage.entries].map(({ text }) => text)).toEqual(
      texts.reverse(),
    );
  });

  it('reads only the entries with the rarest word', async () => {
    await storeEntries(account, ['Tired, low ferritin.', ...Array(200).fill('Tired again.')]);
    const query = backend.dependencies.firestore.collection('users').limit(1);
    const getSpy = jest.spyOn(Object.getPrototypeOf(query), 'get');

    await searchEntries('tired ferritin');

    const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
    getSpy.mockRestore();
    expect(snapshots.map(({ size }) => size)).toEqual([1]);
  });
});
