import './setEmulatorEnvironment.js';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import {
  createLanguageModel,
  readModelConfig,
} from '@morrow/functions/adapters/languageModel/languageModel';
import { REGION } from '@morrow/functions/config';
import { createFirebaseDependencies, createFunctions } from '@morrow/functions/createFunctions';
import { DEV_COMMANDS } from './devCommands.js';
import { PROJECT_ID } from './emulators.js';
import { createFakeAdapters } from './fakes/createFakeAdapters.js';
import { createFailingModel } from './fakes/failingModel.js';
import { createScriptedModel } from './fakes/scriptedModel.js';

// Without `serviceAccountId`, enqueueing a task requests it from the cloud metadata address.
initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'emulator@example.com' });

function createAdapters() {
  const languageModel = process.env.MODEL_BASE_URL
    ? createLanguageModel(readModelConfig())
    : createScriptedModel({ chunkDelayMs: 45 });
  return { ...createFakeAdapters(), languageModel };
}

export const { api, jobs } = createFunctions({ createAdapters });

/** The dev menu's model failure switch sends one device's requests here. */
export const { api: apiWithFailingModel } = createFunctions({
  createAdapters: () => ({ ...createAdapters(), languageModel: createFailingModel() }),
});

export const devCommands = onRequest(
  { region: REGION, timeoutSeconds: 300 },
  async (request, response) => {
    const { command, ...input } = request.body;
    const dependencies = { ...createFirebaseDependencies(), ...createFakeAdapters() };
    response.json((await DEV_COMMANDS[command](dependencies, input)) ?? {});
  },
);
