import { text as readText } from 'node:stream/consumers';
import { createTranscriber } from '@morrow/functions/adapters/languageModel/transcription';
import { MAX_MEDIA_BYTES } from '@morrow/functions/domain/media';
import { createFailingModel } from '../../dev/functions/fakes/failingModel';
import { buildEntryBody } from '../support/entryFixtures';
import { JPEG_BYTES, listUserEntries, M4A_BYTES } from '../support/journalFixtures.mjs';
import { setUpBackend } from '../support/setUpBackend';
import { startHttpServer } from '../support/startHttpServer.mjs';

const backend = setUpBackend();

const RECORDING = { fileBase64: M4A_BYTES.toString('base64') };

function postPhoto(account, bytes = JPEG_BYTES) {
  const fields = { id: 'photo', kind: 'photo', text: '', aspectRatio: 1.5 };
  return account.callRoute(
    'postEntry',
    buildEntryBody({ ...fields, fileBase64: bytes.toString('base64') }),
  );
}

function postRecording(account, overrides) {
  const fields = { ...RECORDING, kind: 'voice', durationMs: 300_000, waveform: [0.5] };
  return account.callRoute('postEntry', buildEntryBody({ ...fields, ...overrides }));
}

function fetchMedia({ headers }, path = 'photos/photo.jpg') {
  return fetch(`${backend.apiUrl}/getMedia?${new URLSearchParams({ path })}`, { headers });
}

function listFiles({ uid }) {
  return backend.dependencies.fileStore.listFiles(`users/${uid}/`);
}

describe('postEntry with a file', () => {
  it.each([
    ['of another type', M4A_BYTES, 415],
    ['that is empty', Buffer.alloc(0), 415],
    ['above MAX_MEDIA_BYTES', Buffer.concat([JPEG_BYTES], MAX_MEDIA_BYTES + 1), 413],
  ])('stores nothing for a file %s', async (_name, bytes, expectedStatus) => {
    const account = await backend.createAccount();

    const { status } = await postPhoto(account, bytes);

    expect(status).toBe(expectedStatus);
    expect([...(await listUserEntries(account)), ...(await listFiles(account))]).toEqual([]);
  });

  it('accepts a repeated call without its file', async () => {
    const account = await backend.createAccount();
    await postPhoto(account);

    expect(await postPhoto(account, Buffer.alloc(0))).toEqual({
      status: 200,
      body: { changes: [] },
    });
  });

  it('leaves no file when the user is deleted during the upload', async () => {
    const account = await backend.createAccount();
    const { fileStore } = backend.dependencies;
    const { saveFile } = fileStore;
    fileStore.saveFile = async (...saveArguments) => {
      const patch = { deletedAt: new Date().toISOString() };
      await account.writeChanges([{ collection: 'users', id: account.uid, patch }]);
      await saveFile(...saveArguments);
    };

    expect(await postPhoto(account)).toMatchObject({ status: 410 });
    expect(await listFiles(account)).toEqual([]);
  });

  it('accepts the 5,000 characters of five minutes of speech', async () => {
    const account = await backend.createAccount();

    expect(await postRecording(account, { text: 'word '.repeat(1000) })).toMatchObject({
      status: 200,
    });
  });

  it('refuses a recording above five minutes', async () => {
    const account = await backend.createAccount();

    expect(await postRecording(account, { durationMs: 300_001 })).toMatchObject({ status: 400 });
  });
});

describe('getMedia', () => {
  let owner;
  beforeEach(async () => {
    owner = await backend.createAccount();
    await postPhoto(owner);
  });

  it.each(['active', 'expired'])('serves the file to its %s owner', async (subscription) => {
    await owner.setSubscription(subscription);

    const response = await fetchMedia(owner);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG_BYTES);
  });

  it('responds with 404 to another user', async () => {
    expect((await fetchMedia(await backend.createAccount())).status).toBe(404);
  });

  it('responds with 401 without a token', async () => {
    expect((await fetchMedia({})).status).toBe(401);
  });

  it("refuses a path outside the caller's directory", async () => {
    const account = await backend.createAccount();

    expect((await fetchMedia(account, `../${owner.uid}/photos/photo.jpg`)).status).toBe(400);
  });
});

describe('deleteEntry with a file', () => {
  it('deletes the file on a retry after the file store failed', async () => {
    const account = await backend.createAccount();
    await postPhoto(account);
    jest
      .spyOn(backend.dependencies.fileStore, 'deleteFile')
      .mockRejectedValueOnce(new Error('Timeout'));
    expect(await account.callRoute('deleteEntry', { id: 'photo' })).toMatchObject({ status: 500 });

    await account.callRoute('deleteEntry', { id: 'photo' });

    expect(await listFiles(account)).toEqual([]);
  });
});

describe('transcribeVoice', () => {
  it("responds with the text of the production adapter's request", async () => {
    const account = await backend.createAccount();
    const requests = [];
    const { url: baseUrl, stopServer } = await startHttpServer(async (request, response) => {
      requests.push({ url: request.url, body: await readText(request) });
      response.setHeader('Content-Type', 'application/json').end('{"text":" Slept well. "}');
    });
    const config = { baseUrl, apiKey: 'test-key', transcriptionModel: 'test-model' };
    backend.dependencies.languageModel.transcribeAudio = createTranscriber(config);

    const { body } = await account.callRoute('transcribeVoice', RECORDING).finally(stopServer);

    expect(body).toEqual({ transcript: 'Slept well.' });
    expect(requests).toEqual([
      { url: '/audio/transcriptions', body: expect.stringContaining('ftypM4A') },
    ]);
  });

  it('counts against the daily model limit', async () => {
    const account = await backend.createAccount();

    await account.callRoute('transcribeVoice', RECORDING);

    expect(await account.getDocument('usage', 'model')).toMatchObject({ callCount: 1 });
  });

  it('responds with model_unavailable when the model fails', async () => {
    const account = await backend.createAccount();
    backend.dependencies.languageModel = createFailingModel();

    const { body } = await account.callRoute('transcribeVoice', RECORDING);

    expect(body.error.code).toBe('model_unavailable');
  });
});
