import { createLanguageModel } from './languageModel';
import { buildExtractedFact } from '../../../../test/support/factFixtures.mjs';
import {
  EMPTY_ANALYSIS,
  sendCompletion,
  sendDefaultResponse,
  startModelServer,
  writeCompletionChunk,
} from '../../../../test/support/startModelServer.mjs';

const SHORT_TIMEOUT_MS = 200;

const input = {
  coachStyle: 'friend',
  today: '2027-01-08',
  facts: [],
  knownFacts: [],
  goals: [],
  previousEntries: [],
  entry: { author: 'user', kind: 'text', localDate: '2027-01-08', text: 'I swim.' },
};

let modelServer;
afterEach(() => modelServer?.stopServer());

async function connectModel(handleRequest, timeoutMs) {
  modelServer = await startModelServer({ handleRequest, timeoutMs });
  return modelServer.languageModel;
}

async function readReply(languageModel) {
  const chunks = [];
  for await (const chunk of languageModel.streamReply(input, new AbortController().signal)) {
    chunks.push(chunk);
  }
  return chunks;
}

function createStatusHandler(status) {
  return (_request, response) => response.status(status).set('retry-after-ms', '1').json({});
}

it('refuses an empty baseUrl', () => {
  expect(() => createLanguageModel({ baseUrl: '', apiKey: 'key' })).toThrow('baseUrl');
});

describe('streamReply', () => {
  it('yields each chunk', async () => {
    expect(await readReply(await connectModel())).toEqual(['Mock ', 'reply.']);
  });

  it.each([429, 500])('recovers from a single %i', async (status) => {
    const handleRequest = jest
      .fn(sendDefaultResponse)
      .mockImplementationOnce(createStatusHandler(status));

    expect(await readReply(await connectModel(handleRequest))).toEqual(['Mock ', 'reply.']);
  });

  it.each([429, 500])('rejects on a repeated %i', async (status) => {
    const languageModel = await connectModel(createStatusHandler(status));

    await expect(readReply(languageModel)).rejects.toMatchObject({ status });
  });

  it('rejects when the stream stalls', async () => {
    const languageModel = await connectModel(
      (_request, response) => writeCompletionChunk(response, 'Half a'),
      SHORT_TIMEOUT_MS,
    );

    await expect(readReply(languageModel)).rejects.toThrow(/finish_reason|aborted/);
  });

  it('rejects when the stream is cut', async () => {
    const languageModel = await connectModel((_request, response) => {
      writeCompletionChunk(response, 'Half a');
      response.end();
    });

    await expect(readReply(languageModel)).rejects.toThrow('without a finish_reason');
  });

  it('rejects a chunk of invalid JSON', async () => {
    const languageModel = await connectModel((_request, response) =>
      response.type('text/event-stream').end('data: {"choices\n\n'),
    );

    await expect(readReply(languageModel)).rejects.toThrow('JSON');
  });

  it('rejects a reply without text', async () => {
    const languageModel = await connectModel((_request, response) => {
      writeCompletionChunk(response, '\n', 'stop');
      response.end();
    });

    await expect(readReply(languageModel)).rejects.toThrow('has no text');
  });
});

describe.each(['assessRisk', 'analyzeEntry'])('%s', (method) => {
  it.each([429, 500])('rejects on a repeated %i', async (status) => {
    const languageModel = await connectModel(createStatusHandler(status));

    await expect(languageModel[method](input)).rejects.toMatchObject({ status });
  });

  it.each([
    ['invalid JSON', '{"facts": [', 'SyntaxError'],
    ['JSON of another shape', '{"answer": 1}', 'ZodError'],
  ])('rejects %s', async (_description, content, name) => {
    const languageModel = await connectModel((_request, response) =>
      sendCompletion(response, content),
    );

    await expect(languageModel[method](input)).rejects.toMatchObject({ name });
  });

  it('rejects when the server never responds', async () => {
    const languageModel = await connectModel(() => {}, SHORT_TIMEOUT_MS);

    await expect(languageModel[method](input)).rejects.toThrow('aborted');
  });
});

it('resolves analyzeEntry to the facts in the completion', async () => {
  const facts = [buildExtractedFact('Swims')];
  const languageModel = await connectModel((_request, response) =>
    sendCompletion(response, JSON.stringify({ ...EMPTY_ANALYSIS, facts })),
  );

  expect(await languageModel.analyzeEntry(input)).toEqual({ facts, tags: [], suggestions: [] });
});
