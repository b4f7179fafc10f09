import { addDays } from '@morrow/functions/domain/dates';
import { buildCompletionChange } from '@morrow/functions/domain/goalCompletions';
import { countDocumentReads } from '../support/countDocumentReads.mjs';
import { buildEntryBody, postEntryWithReply } from '../support/entryFixtures';
import { buildBackgroundFacts, buildFact, writeFacts } from '../support/factFixtures.mjs';
import { JPEG_BYTES } from '../support/journalFixtures.mjs';
import { setUpBackend } from '../support/setUpBackend';
import { startModelServer } from '../support/startModelServer.mjs';

const today = new Date().toISOString().slice(0, 10);
const backend = setUpBackend();
let modelServer;

beforeEach(async () => {
  modelServer = await startModelServer();
  backend.dependencies.languageModel = modelServer.languageModel;
});
afterEach(() => modelServer.stopServer());

function getReplyMessages() {
  return modelServer.requestBodies.findLast((body) => body.stream).messages;
}

/** Returns the JSON on the last line of the system message. */
function getUserData() {
  return JSON.parse(getReplyMessages()[0].content.split('\n').at(-1));
}

describe('the reply request', () => {
  it('holds the goals, supplements, patterns, figures and messages of a 90-day account', async () => {
    const account = await backend.createAccount({ historyDayCount: 90 });
    const patterns = await account.listDocuments({ collection: 'patterns' });

    await postEntryWithReply(account);

    expect(getUserData()).toMatchObject({
      now: { time: expect.stringMatching(/^\d\d:\d\d$/) },
      goalsText: 'More energy. Better sleep',
      goals: expect.arrayContaining([
        expect.objectContaining({ title: 'Walk 8,000 steps', currentStreak: expect.any(Number) }),
      ]),
      supplements: [{ name: 'Magnesium', dose: '300 mg' }, { name: 'Vitamin D' }],
      patterns: { length: patterns.filter((pattern) => pattern.isSignificant).length },
      dailyMetrics: { length: 14 },
    });
    expect(getReplyMessages().at(-3).content).toContain('Starting omega-3 tonight');
  });

  it('holds the image of a photo entry', async () => {
    const account = await backend.createAccount();
    const fileBase64 = JPEG_BYTES.toString('base64');

    await postEntryWithReply(account, { kind: 'photo', text: 'Lunch', aspectRatio: 1, fileBase64 });

    expect(getReplyMessages().at(-1).content).toEqual([
      { type: 'text', text: expect.stringContaining('Lunch') },
      { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${fileBase64}` } },
    ]);
  });

  it('asks for a greeting with the intention of a morning check-in', async () => {
    const account = await backend.createAccount();
    const { id, createdAt, localDate } = buildEntryBody();
    const checkIn = { isMorning: true, intention: 'A walk first' };
    await account.callRoute('postCheckIn', { id, createdAt, localDate, checkIn });

    await account.streamRoute('streamCoachReply', { entryId: id });

    expect(getReplyMessages()).toEqual([
      { role: 'system', content: expect.stringContaining('Say how long they slept') },
      { role: 'user', content: expect.stringContaining('"intention":"A walk first"') },
    ]);
  });
});

it('sends no reply and no earlier entry for analysis', async () => {
  const account = await backend.createAccount();
  await postEntryWithReply(account, { text: 'Earlier entry' });
  await postEntryWithReply(account, { text: 'Latest entry' });

  await backend.runPendingTasks();

  const request = JSON.stringify(modelServer.requestBodies.at(-1));
  expect(request).toContain('Latest entry');
  expect(request).not.toMatch(/Earlier entry|Mock reply/);
});

describe('a reply after one that cached a fact', () => {
  const fact = buildFact({ text: 'Takes iron' });
  let account;

  async function listNextReplyFacts() {
    await postEntryWithReply(account);
    return getUserData().rememberedFacts.map(({ text }) => text);
  }

  beforeEach(async () => {
    account = await backend.createAccount();
    await writeFacts(account, [fact]);
    await postEntryWithReply(account);
  });

  it('has the fact if it is unchanged', async () => {
    expect(await listNextReplyFacts()).toEqual(['Takes iron']);
  });

  it('omits the fact if it is forgotten', async () => {
    await account.callRoute('forgetFact', { factId: fact.id });

    expect(await listNextReplyFacts()).toEqual([]);
  });

  it('omits the fact if its document is deleted without a route', async () => {
    await account.writeChanges([{ collection: 'memoryFacts', id: fact.documentId, patch: null }]);

    expect(await listNextReplyFacts()).toEqual([]);
  });

  it('has a fact from a new document', async () => {
    await writeFacts(account, [buildFact({ text: 'Swims', date: '2020-01-01' })]);

    expect(await listNextReplyFacts()).toContain('Swims');
  });
});

it('reads no document of an archived goal for a reply', async () => {
  const [account, emptyAccount] = await Promise.all([
    backend.createAccount(),
    backend.createAccount(),
  ]);
  await account.writeChanges(
    ['first', 'second'].flatMap((id) => [
      { collection: 'goals', id, patch: { archived: true } },
      buildCompletionChange(id, { [today]: true }),
    ]),
  );

  const readCount = await countDocumentReads(() => postEntryWithReply(account));

  expect(readCount).toBe(await countDocumentReads(() => postEntryWithReply(emptyAccount)));
});

describe('an account with 3,000 facts', () => {
  const oldFact = buildFact({
    text: 'Has an underactive thyroid',
    keywords: ['exhausted'],
    date: addDays(today, -730),
  });

  async function createAccountWithFacts(options) {
    const account = await backend.createAccount(options);
    await writeFacts(account, [oldFact, ...buildBackgroundFacts(2999, today)]);
    return account;
  }

  it('sends a relevant two-year-old fact among 40', async () => {
    await postEntryWithReply(await createAccountWithFacts(), { text: 'Exhausted again.' });

    const { rememberedFacts } = getUserData();
    expect(rememberedFacts).toHaveLength(40);
    expect(rememberedFacts[0]).toMatchObject({ text: oldFact.text, lastSeen: oldFact.lastSeen });
  });

  it('sends a forgotten fact in no request', async () => {
    const account = await createAccountWithFacts();
    await account.callRoute('forgetFact', { factId: oldFact.id });

    await postEntryWithReply(account, { text: 'Exhausted again.' });
    await backend.runPendingTasks();

    expect(modelServer.requestBodies).toHaveLength(3);
    expect(JSON.stringify(modelServer.requestBodies)).not.toContain(oldFact.text);
  });

  it('reads at most 150 documents for a reply', async () => {
    const account = await createAccountWithFacts({ historyDayCount: 90 });

    const readCount = await countDocumentReads(() => postEntryWithReply(account));

    expect(readCount).toBeGreaterThan(60);
    expect(readCount).toBeLessThanOrEqual(150);
  });
});
