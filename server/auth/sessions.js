import { randomBytes } from 'node:crypto';
import { USER_COLUMNS, accountDeleted } from '../account/users.js';
import { inBatches } from '../db/batching.js';
import { hashOf } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import { DAY_MS, HOUR_MS, instantAt } from '../instants.js';

const SESSION_MS = 180 * DAY_MS;
const MAX_LOOKUPS_TOGETHER = 500;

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

/** Call it with the account locked: another device may have ended this session since the request was let in. */
export async function insistOnSession(trx, request) {
  const tokenHash = tokenHashOf(request);
  const [session] = await findSessions(trx, [tokenHash]);
  if (!session) throw await refusalOf(trx, tokenHash);
}

export const endOtherSessions = (db, request) =>
  db
    .deleteFrom('sessions')
    .where('userId', '=', request.user.id)
    .where('tokenHash', '!=', tokenHashOf(request))
    .execute();

export const forgetExpiredSessions = (db, now) =>
  db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', instantAt(now - SESSION_MS))
    .execute();

async function refusalOf(db, tokenHash) {
  const deleted = await db.selectFrom('deletedSessions').selectAll().where('tokenHash', '=', tokenHash).execute();
  return deleted.length > 0 ? accountDeleted() : new ApiError(401, 'unauthorized', 'Sign in first.');
}

async function findSessions(db, tokenHashes) {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', 'in', tokenHashes)
    .execute();
  const byHash = new Map(sessions.map(({ tokenHash, lastUsedAt, ...user }) => [tokenHash, { lastUsedAt, user }]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash));
}

/** An `onRequest` hook that sets `request.user`, so a stranger is refused before the body is read. */
export function createSessionCheck({ db, clock }) {
  const findSession = inBatches(
    (tokenHashes) => findSessions(db, tokenHashes),
    (tokenHashes) => tokenHashes.length < MAX_LOOKUPS_TOGETHER,
  );

  return async (request) => {
    if (request.routeOptions.config.public) return;
    const tokenHash = tokenHashOf(request);
    const session = await findSession(tokenHash);
    const now = clock.now();
    const idleMs = session ? now - Date.parse(session.lastUsedAt) : Infinity;
    if (idleMs >= SESSION_MS) throw await refusalOf(db, tokenHash);
    // Noting every use would turn each poll into a write.
    if (idleMs > HOUR_MS) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: instantAt(now) })
        .where('tokenHash', '=', tokenHash)
        .execute()
        // On a full disk the journal can still be read.
        .catch((err) => request.log.warn({ err }, 'the use of a session was not noted'));
    }
    request.user = session.user;
  };
}
