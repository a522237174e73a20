import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH } from '#core/account/credentials.js';
import { MINUTE_MS, instantAt } from '../instants.js';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;

/** @param {(text: string) => string} keyedHashOf From `openEmailHasher`. */
export function createEmailCodes(db, keyedHashOf) {
  const credentialOf = (email) => keyedHashOf(`email:${email}`);
  const codeHashFor = (email, code) => keyedHashOf(`code:${email}:${code}`);

  /** Replaces any earlier code for the address. */
  async function issue(email, now) {
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const fresh = {
      codeHash: codeHashFor(email, code),
      expiresAt: instantAt(now + CODE_MINUTES * MINUTE_MS),
      tries: 0,
    };
    await db
      .insertInto('emailCodes')
      .values({ credentialHash: credentialOf(email), ...fresh })
      .onConflict((conflict) => conflict.column('credentialHash').doUpdateSet(fresh))
      .execute();
    return code;
  }

  /** The try is counted before the code is compared, so guesses sent all at once get no more of them. */
  async function redeem(email, typed, now) {
    const credentialHash = credentialOf(email);
    const tried = await db
      .updateTable('emailCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('credentialHash', '=', credentialHash)
      .where('tries', '<', MAX_TRIES)
      .where('expiresAt', '>', instantAt(now))
      .executeTakeFirst();
    if (tried.numUpdatedRows === 0n) return false;

    const used = await db
      .deleteFrom('emailCodes')
      .where('credentialHash', '=', credentialHash)
      .where('codeHash', '=', codeHashFor(email, typed.replace(/[\s\p{Pd}]/gu, '')))
      .executeTakeFirst();
    return used.numDeletedRows > 0n;
  }

  const forgetExpired = (now) => db.deleteFrom('emailCodes').where('expiresAt', '<=', instantAt(now)).execute();

  return { credentialOf, issue, redeem, forgetExpired };
}
