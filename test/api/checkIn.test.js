import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

const DATE = '2024-03-05';
const EDITED_AT = `${DATE}T22:00:00.000Z`;
const MORNING = { id: 'morning', createdAt: `${DATE}T07:00:00.000Z`, localDate: DATE };
const EVENING = { id: 'evening', createdAt: `${DATE}T20:00:00.000Z`, localDate: DATE };

async function createAccountWithCheckIn(checkIn) {
  const account = await backend.createAccount();
  await account.callRoute('postCheckIn', { ...MORNING, checkIn });
  return account;
}

async function getLogFields(account) {
  const days = await account.getDays('dailyLogs', { startDate: DATE, endDate: DATE });
  const { checkIns, ...fields } = days[DATE] ?? {};
  return fields;
}

async function listFacts(account) {
  const documents = await account.listDocuments({ collection: 'memoryFacts' });
  return documents.flatMap(({ facts }) => Object.values(facts));
}

async function createAccountWithAnalyzedNote() {
  const account = await createAccountWithCheckIn({ note: "I'm allergic to shellfish." });
  await account.streamRoute('streamCoachReply', { entryId: MORNING.id });
  await backend.runPendingTasks();
  expect(await listFacts(account)).toHaveLength(1);
  return account;
}

function editCheckIn(account, values) {
  return account.callRoute('editCheckIn', { id: MORNING.id, values, editedAt: EDITED_AT });
}

describe('postCheckIn', () => {
  it("merges a date's check-ins field by field", async () => {
    const account = await createAccountWithCheckIn({ mood: 2, energy: 3 });

    await account.callRoute('postCheckIn', { ...EVENING, checkIn: { mood: 4, note: ' Better. ' } });

    expect(await getLogFields(account)).toEqual({ mood: 4, energy: 3, note: 'Better.' });
  });

  it('does not undo a correction when it is repeated', async () => {
    const account = await createAccountWithCheckIn({ mood: 2 });
    await editCheckIn(account, { mood: 4 });

    await account.callRoute('postCheckIn', { ...MORNING, checkIn: { mood: 2 } });

    expect(await getLogFields(account)).toEqual({ mood: 4 });
  });

  it('answers a note that suggests self-harm with the crisis reply', async () => {
    const account = await createAccountWithCheckIn({ note: "I don't want to be alive anymore." });

    await account.streamRoute('streamCoachReply', { entryId: MORNING.id });

    expect(await account.getDocument('entries', 'morning-reply')).toMatchObject({ isCrisis: true });
  });

  it.each([
    ['no value', { checkIn: {} }],
    ['a mood of 6', { checkIn: { mood: 6 } }],
    ['an intention of 141 characters', { checkIn: { intention: 'a'.repeat(141) } }],
    ['a future date', { checkIn: { mood: 3 }, localDate: '2999-01-01' }],
  ])('refuses a check-in with %s', async (_description, overrides) => {
    const account = await backend.createAccount();

    const { status } = await account.callRoute('postCheckIn', { ...MORNING, ...overrides });

    expect(status).toBe(400);
  });
});

describe('editCheckIn', () => {
  it('removes a cleared field from the entry and the DailyLog', async () => {
    const account = await createAccountWithCheckIn({ mood: 2, energy: 3 });

    await editCheckIn(account, { energy: 4 });

    expect((await account.getDocument('entries', MORNING.id)).checkIn).toEqual({ energy: 4 });
    expect(await getLogFields(account)).toEqual({ energy: 4 });
  });

  it('screens a corrected note for self-harm', async () => {
    const account = await createAccountWithCheckIn({ mood: 2 });

    await editCheckIn(account, { note: "I don't want to be alive anymore." });

    const entry = await account.getDocument('entries', MORNING.id);
    expect(entry).toMatchObject({ isCrisis: true, status: 'pending' });
  });

  it('removes the facts of the previous note', async () => {
    const account = await createAccountWithAnalyzedNote();

    await editCheckIn(account, { mood: 3 });

    expect(await listFacts(account)).toEqual([]);
  });

  it('does not restore a deleted check-in', async () => {
    const account = await createAccountWithCheckIn({ mood: 2 });
    await account.callRoute('deleteCheckIn', { id: MORNING.id, includesReply: true });

    const { status } = await editCheckIn(account, { mood: 4 });

    expect([status, await getLogFields(account)]).toEqual([404, {}]);
  });
});

describe('deleteCheckIn', () => {
  it('restores the values of the earlier check-in', async () => {
    const account = await createAccountWithCheckIn({ mood: 2 });
    await account.callRoute('postCheckIn', { ...EVENING, checkIn: { mood: 4, energy: 5 } });

    await account.callRoute('deleteCheckIn', { id: EVENING.id, includesReply: false });

    expect(await getLogFields(account)).toEqual({ mood: 2 });
  });

  it('leaves no copy of the note', async () => {
    const account = await createAccountWithAnalyzedNote();

    await account.callRoute('deleteCheckIn', { id: MORNING.id, includesReply: true });

    const documents = await Promise.all(
      ['entries', 'dailyLogs', 'memoryFacts'].map((collection) =>
        account.listDocuments({ collection }),
      ),
    );
    expect(JSON.stringify(documents)).not.toMatch(/shellfish/i);
  });
});
