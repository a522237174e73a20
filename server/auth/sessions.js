import { randomBytes } from 'node:crypto';
import { USER_COLUMNS, accountDeleted } from '../account/users.js';
import { hashOf } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import { DAY_MS, HOUR_MS, instantAt } from '../instants.js';

const SESSION_MS = 180 * DAY_MS;

const tokenHashOf = (request) => hashOf(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');

export async function startSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, lastUsedAt: instantAt(now) })
    .execute();
  return token;
}

export const endSession = (db, request) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHashOf(request)).execute();

export const forgetExpiredSessions = (db, now) =>
  db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', instantAt(now - SESSION_MS))
    .execute();

async function refusalOf(db, tokenHash) {
  const deleted = await db.selectFrom('deletedSessions').selectAll().where('tokenHash', '=', tokenHash).execute();
  return deleted.length > 0 ? accountDeleted() : new ApiError(401, 'unauthorized', 'Sign in first.');
}

/** Sets `request.user`, before the body is read. */
export async function requireSession(request) {
  if (request.routeOptions.config.public) return;
  const { db, clock } = request.server;
  const now = clock.now();
  const tokenHash = tokenHashOf(request);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session) throw await refusalOf(db, tokenHash);

  const { lastUsedAt, ...user } = session;
  const idleMs = now - Date.parse(lastUsedAt);
  if (idleMs >= SESSION_MS) throw await refusalOf(db, tokenHash);
  // Noting every use would turn each poll into a write.
  if (idleMs > HOUR_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: instantAt(now) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  request.user = user;
}
