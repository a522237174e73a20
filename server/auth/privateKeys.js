import { hash, randomBytes } from 'node:crypto';

// Crockford's base 32, which leaves out the letters that are misread for digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_LENGTH = 28; // 140 bits
const CHECK_LENGTH = 4;

const spell = (bytes) => Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
const withCheck = (secret) => secret + spell(hash('sha256', secret, 'buffer').subarray(0, CHECK_LENGTH));

export const newPrivateKey = () =>
  withCheck(spell(randomBytes(SECRET_LENGTH)))
    .match(/.{4}/g)
    .join('-');

/** The key's one spelling, or null if it was mistyped. */
export function readPrivateKey(typed) {
  const key = typed
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return key.length === SECRET_LENGTH + CHECK_LENGTH && key === withCheck(key.slice(0, SECRET_LENGTH)) ? key : null;
}
