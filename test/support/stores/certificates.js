import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const ISSUER_MARK = '1.2.840.113635.100.6.2.1';

/** A new key and its certificate, signed by `parent` or else by itself. `chain` runs from it to the root, as DER. */
export async function certify(name, parent, { ca = false, mark, notAfter = new Date('2049-01-01') } = {}) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${parent?.name ?? name}`,
      notBefore: new Date('2020-01-01'),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: parent?.key ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [new BasicConstraintsExtension(ca), ...(mark ? [new Extension(mark, false, DER_NULL)] : [])],
    },
    crypto,
  );
  return { name, key: keys.privateKey, chain: [Buffer.from(certificate.rawData), ...(parent?.chain ?? [])] };
}

/** A chain of the same shape as the App Store's. */
export async function certifyLikeApple() {
  const root = await certify('Root', null, { ca: true });
  const issuer = await certify('Issuer', root, { ca: true, mark: ISSUER_MARK });
  return { root, issuer, signer: await certify('Signer', issuer, { mark: SIGNER_MARK }) };
}
