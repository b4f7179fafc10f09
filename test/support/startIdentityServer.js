import { createPublicKey, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { createIdentityProviders } from '@morrow/functions/adapters/identityProviders/identityProviders';
import { generatePemKeyPair } from './appleSigning';
import { startHttpServer } from './startHttpServer.mjs';

const CLIENT_ID = 'test-client';
const APPLE_TEAM_ID = 'TESTTEAM';
const GOOGLE_CLIENT_SECRET = 'test-secret';

/** Starts a mock of Apple's and Google's token endpoints, with the production adapters for it. */
export async function startIdentityServer(callbackUrl) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const requestsByCode = new Map();
  const revokedTokens = [];

  async function authenticateClient({ params, body }, response, next) {
    if (params.provider === 'apple') {
      const claims = { issuer: APPLE_TEAM_ID, subject: CLIENT_ID, audience: `${url}/apple` };
      await jwtVerify(body.client_secret, createPublicKey(publicKey), claims);
    }
    if (params.provider === 'apple' || body.client_secret === GOOGLE_CLIENT_SECRET) next();
    else response.sendStatus(401);
  }

  function sendTokens({ body }, response) {
    const authorizationRequest = requestsByCode.get(body.code);
    requestsByCode.delete(body.code);
    if (authorizationRequest?.redirect_uri !== body.redirect_uri) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const idToken = new UnsecuredJWT({ sub: 'test-subject', nonce: authorizationRequest.nonce });
    response.json({ id_token: idToken.encode(), refresh_token: 'test-refresh-token' });
  }

  const { url, stopServer } = await startHttpServer(
    express()
      .use('/:provider', express.urlencoded(), authenticateClient)
      .post(['/apple/auth/token', '/google/token'], sendTokens)
      .post('/apple/auth/revoke', ({ body }, response) => {
        revokedTokens.push(body.token);
        response.end();
      }),
  );
  const client = { clientId: CLIENT_ID, callbackUrl };

  return {
    stopServer,
    revokedTokens,
    identityProviders: createIdentityProviders({
      apple: {
        ...client,
        baseUrl: `${url}/apple`,
        teamId: APPLE_TEAM_ID,
        signingKey: { keyId: 'test-key', privateKey },
      },
      google: {
        ...client,
        authorizationUrl: `${url}/google/authorize`,
        tokenUrl: `${url}/google/token`,
        clientSecret: GOOGLE_CLIENT_SECRET,
      },
    }),
    /** Returns the code that the provider issues when the user approves `authorizationRequest`. */
    issueCode(authorizationRequest) {
      const code = randomUUID();
      requestsByCode.set(code, authorizationRequest);
      return code;
    },
  };
}
