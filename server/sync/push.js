import { trialEndFrom } from '#core/account/entitlement.js';
import { PROFILE_ID } from '#core/schema/tables.js';
import { accountDeleted, lockUsers } from '../account/users.js';
import { inBatches } from '../db/batching.js';
import { mergeBatch, readOp } from './applyOps.js';
import { settleChildren } from './children.js';
import { ownChangesIn, positionIn, sinceAt, unknownSince } from './cursor.js';
import { quotaCheck } from './quota.js';
import { loadRows, rowKey, storeRows } from './rows.js';

export const MAX_OPS = 1000;
const MAX_PUSHES_TOGETHER = 100;

/** The trial starts once, by the server's clock, when the first Profile with `onboardedAt` arrives. */
async function startTrial(trx, user, changed, now) {
  const onboardedAt = changed.get(rowKey('Profile', PROFILE_ID))?.payload.onboardedAt;
  if (!onboardedAt || user.onboardedAt) return;
  const trialEndsAt = user.trialEndsAt ?? trialEndFrom(now);
  const subscription = user.subscription === 'none' ? 'trial' : user.subscription;
  await trx.updateTable('users').set({ onboardedAt, trialEndsAt, subscription }).where('id', '=', user.id).execute();
}

function readPush(userId, { since, ops, skipOwn }) {
  const readings = ops.map(readOp);
  const valid = readings.filter(({ problem }) => !problem);
  const keys = new Set();
  for (const { key, parentKey } of valid) keys.add(key).add(parentKey ?? key);
  return { userId, since, ops, skipOwn, readings, valid, keys: [...keys] };
}

/** A row that is new to the server is stored just as it was sent, so its sender gains nothing by pulling it. */
const isAsSent = (row, replaced) => !replaced && row.op === 'upsert' && !row.deletedAt;

const extended = (own, head, count) => ({ after: own?.upTo === head ? own.after : head, upTo: head + count });

/** Works out what one push changes. A push that is refused as a whole gives its error, so that the others go on. */
async function planPush(trx, { since, ops, skipOwn, readings, valid }, { user, storedRow, now, quotaMb }) {
  if (!user) return accountDeleted();
  const position = await positionIn(trx, user, since);
  if (position === null) return unknownSince();

  const stored = (key) => storedRow(user.id, key);
  const changed = mergeBatch(valid, stored, quotaCheck(user, quotaMb));
  const children = await settleChildren(trx, user.id, changed, stored);
  await startTrial(trx, user, changed, now);
  const replaced = [...changed.keys()].map((key) => children.get(key) ?? stored(key));
  const results = ops.map(({ id }, index) => {
    const error = readings[index].problem;
    return error ? { id, ok: false, error } : { id, ok: true };
  });
  const rows = [...changed.values()];
  const skips = skipOwn && rows.length > 0 && rows.every((row, index) => isAsSent(row, replaced[index]));
  const own = skips ? extended(ownChangesIn(since), user.head, rows.length) : ownChangesIn(since);
  return { user, rows, replaced, results, position, own };
}

async function applyPushes(trx, pushes, now, quotaMb) {
  const users = await lockUsers(
    trx,
    pushes.map(({ userId }) => userId),
  );
  const storedRow = await loadRows(trx, pushes);
  const plans = [];
  for (const push of pushes) {
    const user = users.find(({ id }) => id === push.userId);
    plans.push(await planPush(trx, push, { user, storedRow, now, quotaMb }));
  }
  await storeRows(
    trx,
    plans.filter((plan) => !(plan instanceof Error)),
    now,
  );
  return plans.map((plan) =>
    plan instanceof Error ? plan : { results: plan.results, since: sinceAt(plan.position, plan.user, plan.own) },
  );
}

const canShareTransaction = (pushes, next) =>
  pushes.length < MAX_PUSHES_TOGETHER &&
  pushes.every(({ userId }) => userId !== next.userId) &&
  pushes.reduce((count, { ops }) => count + ops.length, next.ops.length) <= MAX_OPS;

/**
 * A push is applied whole, under its user's lock, and answered after the commit. Small pushes of different users that
 * arrive together share one transaction, since round trips and the flush to disk are nearly all that they cost.
 * @returns {(userId: string, body: {since?: string, ops: object[], skipOwn?: boolean}) =>
 *   Promise<{results: object[], since: string}>}
 */
export function createPusher({ db, clock, settings }) {
  const push = inBatches(
    (pushes) => db.transaction().execute((trx) => applyPushes(trx, pushes, clock.now(), settings.accountQuotaMb)),
    canShareTransaction,
  );
  return (userId, body) => push(readPush(userId, body));
}
