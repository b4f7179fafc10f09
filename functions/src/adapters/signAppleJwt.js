import { importPKCS8, SignJWT } from 'jose';

/** Resolves to a short-lived JWT with `claims`, signed with a `.p8` key issued by Apple. */
export async function signAppleJwt(claims, { keyId, privateKey }) {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}
