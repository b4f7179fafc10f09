import { createPrivateKey, generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
/** Apple marks its intermediate and receipt signing certificates with these OIDs. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

/** Returns a P-256 key pair as PEM. The private key has the format of Apple's `.p8` files. */
export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name, extensions, issuer) {
  const subject = { name, ...generatePemKeyPair() };
  const signer = issuer ?? subject;
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '000101000000Z',
    notafter: '99991231235959Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey,
  });
  return { ...subject, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Generates a certificate chain shaped like the App Store's, and signs payloads with its leaf. */
export function createAppleSigner() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(createPrivateKey(leaf.privateKey)),
  };
}
