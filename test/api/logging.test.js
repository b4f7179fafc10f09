import { postEntryWithReply } from '../support/entryFixtures';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
const PRIVATE_TEXT = 'Slept 352 minutes\n    at home';

function failWithPrivateText({ uid, email }) {
  return async () => {
    throw new Error(`Rejected ${PRIVATE_TEXT} from ${email} (${uid})`);
  };
}

function expectOneAnonymousLogRecord({ uid, email }) {
  expect(backend.logRecords).toHaveLength(1);
  expect(JSON.stringify(backend.logRecords)).not.toMatch(
    new RegExp(`Slept|at home|${uid}|${email}`),
  );
}

describe('server logs', () => {
  it('hold no user content after a failed reply', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel.assessRisk = failWithPrivateText(account);

    await postEntryWithReply(account, { text: PRIVATE_TEXT });

    expectOneAnonymousLogRecord(account);
  });

  it('hold no user content after a failed request', async () => {
    const account = await backend.createAccount();
    backend.dependencies.taskQueue.enqueueTask = failWithPrivateText(account);

    await account.callRoute('deleteAll');

    expectOneAnonymousLogRecord(account);
  });

  it('hold no user content after a failed job', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel.analyzeEntry = failWithPrivateText(account);
    await postEntryWithReply(account, { text: PRIVATE_TEXT });

    await expect(backend.runPendingTasks()).rejects.toThrow(/^Job analyzeEntry failed$/);

    expectOneAnonymousLogRecord(account);
  });
});
