import { randomInt } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { EMAIL_CODE_LENGTH, emailAddress } from '#core/account/credentials.js';
import { ApiError } from '../http/errors.js';
import { countHit, takeBackHit } from '../http/rateLimits.js';
import { HOUR_MS, MINUTE_MS, instantAt } from '../instants.js';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const MAILS_PER_HOUR = 5;

/** An address as mail servers spell it, so that bücher.example and xn--bcher-kva.example are one account. */
export const mailAddress = emailAddress
  .transform((email) => email.replace(/[^@]+$/, (domain) => domainToASCII(domain)))
  .pipe(emailAddress);

/** @param {(text: string) => string} keyedHashOf From `openEmailHasher`. */
export function createEmailCodes({ db, clock }, keyedHashOf) {
  const credentialOf = (email) => keyedHashOf(`email:${email}`);
  const codeHashFor = (email, code) => keyedHashOf(`code:${email}:${code}`);
  const expiry = () => instantAt(clock.now() + CODE_MINUTES * MINUTE_MS);
  const expired = () => db.deleteFrom('emailCodes').where('expiresAt', '<=', instantAt(clock.now()));

  async function replaceCode(email, code) {
    const fresh = { codeHash: codeHashFor(email, code), expiresAt: expiry(), tries: 0 };
    await db
      .insertInto('emailCodes')
      .values({ credentialHash: credentialOf(email), ...fresh })
      .onConflict((conflict) => conflict.column('credentialHash').doUpdateSet(fresh))
      .execute();
  }

  /**
   * A code counts, and replaces the last, only once `deliver` has sent it. The mail is counted beforehand all the
   * same, so that requests made at once get no more of them.
   */
  async function send(email, deliver, reply) {
    const limit = `mail ${credentialOf(email)}`;
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const { current, ttl } = await countHit(db, limit, clock.now(), HOUR_MS);
    try {
      if (current > MAILS_PER_HOUR) {
        reply.header('retry-after', Math.ceil(ttl / 1000));
        throw new ApiError(429, 'rate_limited', `An address gets at most ${MAILS_PER_HOUR} codes an hour.`);
      }
      await deliver(code);
    } catch (error) {
      await takeBackHit(db, limit);
      throw error;
    }
    await replaceCode(email, code);
  }

  /** An address that was sent no code has its tries counted too, so the count does not tell who uses the app. */
  async function countTry(credentialHash) {
    await expired().where('credentialHash', '=', credentialHash).execute();
    const { tries } = await db
      .insertInto('emailCodes')
      .values({ credentialHash, codeHash: '', expiresAt: expiry(), tries: 1 })
      .onConflict((conflict) =>
        conflict.column('credentialHash').doUpdateSet((eb) => ({ tries: eb('emailCodes.tries', '+', 1) })),
      )
      .returning('tries')
      .executeTakeFirstOrThrow();
    return tries;
  }

  async function spend(email, typed) {
    const { numDeletedRows } = await db
      .deleteFrom('emailCodes')
      .where('credentialHash', '=', credentialOf(email))
      .where('codeHash', '=', codeHashFor(email, typed.replace(/[\s\p{Pd}]/gu, '')))
      .executeTakeFirst();
    return numDeletedRows > 0n;
  }

  /**
   * Uses up the code and gives the address's credential, or refuses. The try is counted before the code is compared,
   * so guesses sent all at once get no more of them.
   */
  async function redeem(email, typed, reply) {
    const tries = await countTry(credentialOf(email));
    if (tries <= MAX_TRIES && (await spend(email, typed))) return credentialOf(email);

    reply.header('tries-left', Math.max(0, MAX_TRIES - tries));
    const message = tries < MAX_TRIES ? 'The code is wrong or too old.' : 'The tries are used up. Ask for a new code.';
    // To someone who is signed in, 401 would say that their session has ended.
    throw new ApiError(reply.request.user ? 403 : 401, 'bad_code', message);
  }

  return { credentialOf, send, redeem, forgetExpired: () => expired().execute() };
}
