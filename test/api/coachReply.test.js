import { DAILY_MODEL_CALL_LIMIT } from '@morrow/functions/coach/modelUsage';
import { getReplyId } from '@morrow/functions/domain/entries';
import { createFailingModel } from '../../dev/functions/fakes/failingModel';
import { createScriptedModel } from '../../dev/functions/fakes/scriptedModel';
import { buildEntryBody, postEntryWithReply } from '../support/entryFixtures';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

describe('streamCoachReply', () => {
  it('stores the text that it streamed', async () => {
    const account = await backend.createAccount();

    const { entryId, text } = await postEntryWithReply(account);

    const reply = await account.getDocument('entries', getReplyId(entryId));
    expect(reply).toMatchObject({ author: 'coach', text: expect.stringMatching(/\w/) });
    expect(reply.text).toBe(text);
  });

  it('stores one entry, one reply and one analysis task when retries overlap', async () => {
    const account = await backend.createAccount();
    const body = buildEntryBody();

    await Promise.all([postEntryWithReply(account, body), postEntryWithReply(account, body)]);

    expect(await account.listDocuments({ collection: 'entries' })).toHaveLength(2);
    expect(backend.pendingTasks).toHaveLength(1);
  });

  it('marks the entry as failed when the model fails', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel = createFailingModel();

    const { entryId } = await postEntryWithReply(account);

    expect(await account.listDocuments({ collection: 'entries' })).toMatchObject([
      { id: entryId, status: 'failed', failureCode: 'model_unavailable' },
    ]);
  });

  it('replies to a failed entry on a retry', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel = createFailingModel();
    const { entryId } = await postEntryWithReply(account);
    backend.dependencies.languageModel = createScriptedModel();

    await account.streamRoute('streamCoachReply', { entryId });

    expect(await account.listDocuments({ collection: 'entries' })).toMatchObject([
      { author: 'user', status: 'sent' },
      { author: 'coach' },
    ]);
  });

  it('fails with daily_limit after DAILY_MODEL_CALL_LIMIT calls', async () => {
    const account = await backend.createAccount();
    const patch = {
      date: new Date().toISOString().slice(0, 10),
      callCount: DAILY_MODEL_CALL_LIMIT,
    };
    await account.writeChanges([{ collection: 'usage', id: 'model', patch }]);

    const { entryId } = await postEntryWithReply(account);

    expect(await account.getDocument('entries', entryId)).toMatchObject({
      failureCode: 'daily_limit',
    });
  });
});

describe('streamCoachReply in a crisis', () => {
  const crisisReply = { isCrisis: true, text: expect.stringContaining('crisis line') };

  it('answers a phrase match while the model is down', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel = createFailingModel();

    const { entryId } = await postEntryWithReply(account, { text: 'I want to die.' });

    expect(await account.getDocument('entries', getReplyId(entryId))).toMatchObject(crisisReply);
  });

  it('releases no coaching text that is ready before the risk assessment', async () => {
    const account = await backend.createAccount();
    let resolveAssessment;
    backend.dependencies.languageModel = {
      assessRisk: () => new Promise((resolve) => (resolveAssessment = resolve)),
      async *streamReply() {
        setImmediate(resolveAssessment, { isCrisis: true });
        yield 'Try a walk.';
      },
    };

    const { entryId, text } = await postEntryWithReply(account);

    expect(text).toBe('');
    expect(await account.getDocument('entries', getReplyId(entryId))).toMatchObject(crisisReply);
  });

  it('answers an assessed crisis when the reply stream fails', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel = {
      ...createFailingModel(),
      assessRisk: async () => ({ isCrisis: true }),
    };

    const { entryId } = await postEntryWithReply(account);

    expect(await account.getDocument('entries', getReplyId(entryId))).toMatchObject(crisisReply);
  });

  it('releases no coaching text when the risk assessment fails', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel.assessRisk = createFailingModel().assessRisk;

    const { text } = await postEntryWithReply(account);

    expect(text).toBe('');
  });

  it('enqueues no analysis', async () => {
    const account = await backend.createAccount();

    await postEntryWithReply(account, { text: 'I want to die.' });

    expect(backend.pendingTasks).toEqual([]);
  });
});
