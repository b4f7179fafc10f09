import {
  createLanguageModel,
  readModelConfig,
} from './src/adapters/languageModel/languageModel.js';
import { createFunctions } from './src/createFunctions.js';

export const { api, jobs } = createFunctions({
  secrets: ['MODEL_API_KEY'],
  createAdapters: () => ({ languageModel: createLanguageModel(readModelConfig()) }),
});
