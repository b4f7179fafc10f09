import { createFileStore } from './src/adapters/fileStore.js';
import {
  createIdentityProviders,
  readIdentityConfig,
} from './src/adapters/identityProviders/identityProviders.js';
import {
  createLanguageModel,
  readModelConfig,
} from './src/adapters/languageModel/languageModel.js';
import { createPurchaseVerifier, readStoreConfig } from './src/adapters/stores/purchaseVerifier.js';
import { getRequiredVariable } from './src/config.js';
import { createFunctions } from './src/createFunctions.js';

export const { api, jobs } = createFunctions({
  secrets: [
    'APP_STORE_PRIVATE_KEY',
    'MODEL_API_KEY',
    'OAUTH_APPLE_PRIVATE_KEY',
    'OAUTH_GOOGLE_CLIENT_SECRET',
  ],
  createAdapters: () => ({
    fileStore: createFileStore({ bucketName: getRequiredVariable('MEDIA_BUCKET_NAME') }),
    identityProviders: createIdentityProviders(readIdentityConfig()),
    languageModel: createLanguageModel(readModelConfig()),
    purchaseVerifier: createPurchaseVerifier(readStoreConfig()),
  }),
});
