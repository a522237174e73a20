import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/errors.js';
import { DAY_MS, instantAt } from '../instants.js';

// `since` is "position.head.token": how far the device has read, and the latest state of the account that it knows of.
// Every state is logged with a random token, so a database restored from before that state cannot vouch for it.
// It may end in ".after-upTo": changes ahead of the position that the device made itself, and need not pull.
const SINCE = /^(\d{1,9})\.(\d{1,9})\.([0-9a-f]{12})(?:\.(\d{1,9})-(\d{1,9}))?$/;
const LOG_KEPT_MS = 366 * DAY_MS;
const CHANGES_LOGGED = 100_000;

export const newHeadToken = () => randomUUID().slice(-12);
export const sinceAt = (position, { head, headToken }, own) =>
  `${position}.${head}.${headToken}${own?.upTo > position ? `.${own.after}-${own.upTo}` : ''}`;

/** @returns {{after: number, upTo: number} | undefined} */
export function ownChangesIn(since) {
  const [after, upTo] = SINCE.exec(since)?.slice(4) ?? [];
  return upTo && { after: Number(after), upTo: Number(upTo) };
}

export const logHeads = (trx, users, now) =>
  trx
    .insertInto('syncLog')
    .values(users.map(({ id, head, headToken }) => ({ userId: id, head, token: headToken, createdAt: instantAt(now) })))
    .execute();

/** Bounds the log of an account that writes without end. Its head has just moved by `changes`. */
export async function trimLog(trx, { id, head }, changes) {
  if (head % CHANGES_LOGGED >= changes) return;
  await trx
    .deleteFrom('syncLog')
    .where('userId', '=', id)
    .where('head', '<', head - changes - CHANGES_LOGGED)
    .execute();
}

async function isLogged(db, user, head, token) {
  if (head === user.head) return token === user.headToken;
  const entry = await db
    .selectFrom('syncLog')
    .select('token')
    .where('userId', '=', user.id)
    .where('head', '=', head)
    .executeTakeFirst();
  return entry?.token === token;
}

/** The position that `since` holds, or null if the device knows of a state that this database does not. */
export async function positionIn(db, user, since) {
  if (!since) return 0;
  const [, position, head, token] = SINCE.exec(since) ?? [];
  const known = token && Number(position) <= Number(head) && (await isLogged(db, user, Number(head), token));
  return known ? Number(position) : null;
}

export const unknownSince = () =>
  new ApiError(409, 'reset', 'since: The server does not know this state. Send every row again, without since.');

/** Each account's newest entry stays, however old it is. */
export const forgetOldHeads = (db, now) =>
  db
    .deleteFrom('syncLog')
    .where('createdAt', '<', instantAt(now - LOG_KEPT_MS))
    .where('head', '<', (eb) => eb.selectFrom('users').select('users.head').whereRef('users.id', '=', 'syncLog.userId'))
    .execute();
