import { randomBytes } from 'node:crypto';
import { ApiError } from '../http/errors.js';
import { DAY_MS, instantAt } from '../instants.js';

// `since` is "position.head.token": how far the device has read, and the latest state of the account that it knows of.
// Every state is logged with a random token, so a database restored from before that state cannot vouch for it.
const SINCE = /^(\d{1,9})\.(\d{1,9})\.([0-9a-f]{16})$/;
const LOG_KEPT_MS = 366 * DAY_MS;

export const newHeadToken = () => randomBytes(8).toString('hex');
export const sinceAt = (position, { head, headToken }) => `${position}.${head}.${headToken}`;

export const logHead = (trx, { id, head, headToken }, now) =>
  trx
    .insertInto('syncLog')
    .values({ userId: id, head, token: headToken, createdAt: instantAt(now) })
    .execute();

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

/** The position that `since` holds. Throws 409 if the device knows of a state that this database does not. */
export async function checkedPosition(db, user, since) {
  if (!since) return 0;
  const [, position, head, token] = SINCE.exec(since) ?? [];
  if (token && Number(position) <= Number(head) && (await isLogged(db, user, Number(head), token))) {
    return Number(position);
  }
  throw new ApiError(409, 'reset', 'since: The server does not know this state. Send every row again, without since.');
}

/** Each account's newest entry stays, however old it is. */
export const forgetOldHeads = (db, now) =>
  db
    .deleteFrom('syncLog')
    .where('createdAt', '<', instantAt(now - LOG_KEPT_MS))
    .where('head', '<', (eb) => eb.selectFrom('users').select('users.head').whereRef('users.id', '=', 'syncLog.userId'))
    .execute();
