import { z } from 'zod';
import { saveAppleToken } from './saveAppleToken.js';
import { finishSignIn, redirectToApp, startSignIn } from './signInFlow.js';

const providerSchema = z.enum(['apple', 'google']);
const parameterSchema = z.string().min(1).max(2048);

const callbackRoute = {
  name: 'signInCallback',
  access: 'public',
  schema: z.object({
    state: parameterSchema,
    code: parameterSchema.optional(),
    error: parameterSchema.optional(),
  }),
  handle: redirectToApp,
};

export const oauthRoutes = [
  {
    name: 'startSignIn',
    method: 'get',
    access: 'public',
    schema: z.object({
      provider: providerSchema,
      state: parameterSchema,
      code_challenge: z.hash('sha256', { enc: 'base64url' }),
    }),
    handle: startSignIn,
  },
  // Google returns with a redirect, and Apple with a form submission.
  { ...callbackRoute, method: 'get' },
  { ...callbackRoute, method: 'post' },
  {
    name: 'finishSignIn',
    access: 'public',
    schema: z.strictObject({
      provider: providerSchema,
      code: parameterSchema,
      codeVerifier: parameterSchema,
    }),
    handle: finishSignIn,
  },
  {
    name: 'saveAppleToken',
    access: 'account',
    schema: z.strictObject({ refreshToken: parameterSchema }),
    handle: saveAppleToken,
  },
];
