import { hash, randomBytes } from 'node:crypto';
import { foldKey, keyGroups } from '#core/account/credentials.js';
import { hashOf } from '../hashing.js';

// Crockford's base 32, which leaves out the letters that are misread for digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SECRET_LENGTH = 28; // 140 bits
const CHECK_LENGTH = 4;

const spell = (bytes) => Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
const withCheck = (secret) => secret + spell(hash('sha256', secret, 'buffer').subarray(0, CHECK_LENGTH));

export const newPrivateKey = () => keyGroups(withCheck(spell(randomBytes(SECRET_LENGTH)))).join('-');

/** The key's one spelling, or null if it was mistyped. */
export function readPrivateKey(typed) {
  const key = foldKey(typed);
  return key.length === SECRET_LENGTH + CHECK_LENGTH && key === withCheck(key.slice(0, SECRET_LENGTH)) ? key : null;
}

/** What is stored in place of the key, or null if it was mistyped. */
export function keyCredentialOf(typed) {
  const key = readPrivateKey(typed);
  return key && hashOf(`key:${key}`);
}
