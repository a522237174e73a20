import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's root also vouches for developers' certificates, so the App Store's own are marked by two extensions:
// 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1. Node lists no extensions, hence their ids as DER.
const SIGNER_MARK = Buffer.from('060a2a864886f76364060b01', 'hex');
const ISSUER_MARK = Buffer.from('060a2a864886f76364060201', 'hex');

const vouchesFor = (issuer, subject) => issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

/** The content of a JWS that the App Store signed. It throws for any other. @param {X509Certificate} root */
export async function readSignedByApple(jws, root) {
  const [signer, issuer] = decodeProtectedHeader(jws)
    .x5c.slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
  await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const content = decodeJwt(jws);
  const wasValid = ({ validFrom, validTo }) =>
    Date.parse(validFrom) <= content.signedDate && content.signedDate <= Date.parse(validTo);
  const trusted =
    vouchesFor(root, issuer) &&
    vouchesFor(issuer, signer) &&
    issuer.raw.includes(ISSUER_MARK) &&
    signer.raw.includes(SIGNER_MARK) &&
    [root, issuer, signer].every(wasValid);
  if (!trusted) throw Object.assign(new Error('The App Store did not sign this'), { code: 'UNTRUSTED_SIGNATURE' });
  return content;
}
