import { getReplyId } from '@morrow/functions/domain/entries';
import { resolveDayTags } from '@morrow/functions/domain/tags';
import { createFailingModel } from '../../dev/functions/fakes/failingModel';
import { postEntryWithReply } from '../support/entryFixtures';
import { readFacts } from '../support/factFixtures.mjs';
import { editEntryText, postAnalyzedEntry } from '../support/memoryActions';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;
beforeEach(async () => {
  account = await backend.createAccount();
});

const postEntry = (text, overrides) => postAnalyzedEntry(backend, account, { text, ...overrides });
const readReply = (entryId) => account.getDocument('entries', getReplyId(entryId));

describe('facts', () => {
  const text = 'Allergic to shellfish';

  it('stores a fact with its source entry', async () => {
    const entryId = await postEntry(text);

    expect(await readFacts(account)).toMatchObject([{ text, sourceEntryIds: [entryId] }]);
  });

  it('calls the model once when a task is delivered twice', async () => {
    const analyzeEntry = jest.spyOn(backend.dependencies.languageModel, 'analyzeEntry');
    await postEntryWithReply(account, { text });
    backend.pendingTasks.push(backend.pendingTasks[0]);

    await backend.runPendingTasks();

    expect(analyzeEntry).toHaveBeenCalledTimes(1);
  });

  it('fails the task when the model fails, so that it is retried', async () => {
    await postEntryWithReply(account, { text });
    backend.dependencies.languageModel = createFailingModel();

    await expect(backend.runPendingTasks()).rejects.toThrow('Job analyzeEntry failed');
  });

  it('draws no fact from an edit that the model assesses as a crisis', async () => {
    const entryId = await postEntry(text);
    backend.dependencies.languageModel.assessRisk = async () => ({ isCrisis: true });

    await editEntryText(account, entryId, 'I want to sleep for good');
    await backend.runPendingTasks();

    expect(await readFacts(account)).toEqual([]);
    expect(await readReply(entryId)).toMatchObject({ isCrisis: true });
  });
});

describe('tags', () => {
  const text = 'Too much wine last night.';
  const localDate = '2026-03-01';

  async function readTags(date) {
    const days = await account.getDays('dailyTags', { startDate: date, endDate: date });
    return resolveDayTags(days[date]);
  }

  it('tags the date that the entry is about', async () => {
    await postEntry(text, { localDate });

    expect(await readTags('2026-02-28')).toEqual({ alcohol: true });
    expect(await readTags(localDate)).toMatchObject({ alcohol: false });
  });

  it('makes the dates unknown again when the entry is deleted', async () => {
    await account.callRoute('deleteEntry', { id: await postEntry(text, { localDate }) });

    expect(await readTags('2026-02-28')).toEqual({});
    expect(await readTags(localDate)).toEqual({});
  });

  it('keeps a correction through a later analysis', async () => {
    await account.callRoute('correctDayTag', {
      date: '2026-02-28',
      tag: 'alcohol',
      isPresent: false,
    });

    await postEntry(text, { localDate });

    expect(await readTags('2026-02-28')).toEqual({ alcohol: false });
  });
});

describe('suggestions', () => {
  const text = 'Starting magnesium tonight, 300 mg.';

  it('stores a suggestion on the reply without changing the calendar', async () => {
    const { suggestions } = await readReply(await postEntry(text));

    expect(Object.values(suggestions)).toMatchObject([
      { item: { name: 'Magnesium', dose: '300 mg' } },
    ]);
    expect(await account.listDocuments({ collection: 'calendarItems' })).toEqual([]);
  });

  it('does not suggest an item that exists', async () => {
    const patch = { kind: 'supplement', name: 'magnesium citrate', startDate: '2026-01-01' };
    await account.writeChanges([{ collection: 'calendarItems', id: 'magnesium', patch }]);

    expect(await readReply(await postEntry(text))).not.toHaveProperty('suggestions');
  });

  it('removes the suggestions of a deleted entry from its reply', async () => {
    const entryId = await postEntry(text);

    await account.callRoute('deleteEntry', { id: entryId });

    expect(await readReply(entryId)).not.toHaveProperty('suggestions');
  });

  it('does not recreate a deleted reply on a dismissal', async () => {
    await account.callRoute('dismissSuggestion', { replyId: 'deleted', suggestionId: 'magnesium' });

    expect(await account.getDocument('entries', 'deleted')).toBeNull();
  });
});
