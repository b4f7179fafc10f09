import { createFakeFileStore } from './fakeFileStore.js';
import { createFakeIdentityProviders } from './fakeIdentityProviders.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createScriptedModel } from './scriptedModel.js';

export function createFakeAdapters() {
  return {
    fileStore: createFakeFileStore(),
    identityProviders: createFakeIdentityProviders(),
    languageModel: createScriptedModel(),
    purchaseVerifier: createFakePurchaseVerifier(),
  };
}
