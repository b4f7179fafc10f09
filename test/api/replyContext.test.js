import { DocumentSnapshot } from 'firebase-admin/firestore';
import { addDays } from '@morrow/functions/domain/dates';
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
    const readData = jest.spyOn(DocumentSnapshot.prototype, 'data');

    await postEntryWithReply(account);

    expect(readData.mock.calls.length).toBeGreaterThan(60);
    expect(readData.mock.calls.length).toBeLessThanOrEqual(150);
  });
});
