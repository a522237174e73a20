import { trialEndFrom } from '#core/account/entitlement.js';
import { deletedRow } from '#core/sync/merge.js';
import { PROFILE_ID, TABLES, TABLE_NAMES } from '#core/schema/tables.js';
import { accountDeleted, lockUsers } from '../account/users.js';
import { inBatches } from '../db/batching.js';
import { mergeBatch, readOp } from './applyOps.js';
import { positionIn, sinceAt, unknownSince } from './cursor.js';
import { quotaCheck } from './quota.js';
import { loadRows, readRows, rowKey, rowsOf, storeRows } from './rows.js';

export const MAX_OPS = 1000;
const MAX_PUSHES_TOGETHER = 100;
const CHILD_TABLES = TABLE_NAMES.filter((table) => TABLES[table].parent);

/** Adds the stored children of newly deleted parents to `changed`, as deletes, and gives them as they were. */
async function deleteChildren(trx, userId, changed) {
  const found = new Map();
  const deleted = [...changed.values()].filter((row) => row.op === 'delete');
  for (const table of CHILD_TABLES) {
    const parentIds = deleted.filter((row) => row.table === TABLES[table].parent.table).map((row) => row.rowId);
    if (parentIds.length === 0) continue;
    const children = await readRows(
      rowsOf(trx, userId).where('tableName', '=', table).where('anchor', 'in', parentIds),
    );
    for (const child of children) found.set(rowKey(table, child.rowId), child);
  }
  // A child that this push changed is settled already, and may have another parent now.
  for (const [key, child] of found) if (!changed.has(key)) changed.set(key, deletedRow(child));
  return found;
}

/** The trial starts once, by the server's clock, when the first Profile with `onboardedAt` arrives. */
async function startTrial(trx, user, changed, now) {
  const onboardedAt = changed.get(rowKey('Profile', PROFILE_ID))?.payload.onboardedAt;
  if (!onboardedAt || user.onboardedAt) return;
  const trialEndsAt = user.trialEndsAt ?? trialEndFrom(now);
  const subscription = user.subscription === 'none' ? 'trial' : user.subscription;
  await trx.updateTable('users').set({ onboardedAt, trialEndsAt, subscription }).where('id', '=', user.id).execute();
}

function readPush(userId, { since, ops }) {
  const readings = ops.map(readOp);
  const valid = readings.filter(({ problem }) => !problem);
  const keys = new Set();
  for (const { key, parentKey } of valid) keys.add(key).add(parentKey ?? key);
  return { userId, since, ops, readings, valid, keys: [...keys] };
}

/** Works out what one push changes. A push that is refused as a whole gives its error, so that the others go on. */
async function planPush(trx, { since, ops, readings, valid }, { user, storedRow, now, quotaMb }) {
  if (!user) return accountDeleted();
  const position = await positionIn(trx, user, since);
  if (position === null) return unknownSince();

  const changed = mergeBatch(valid, (key) => storedRow(user.id, key), quotaCheck(user, quotaMb));
  const children = await deleteChildren(trx, user.id, changed);
  await startTrial(trx, user, changed, now);
  const replaced = [...changed.keys()].map((key) => children.get(key) ?? storedRow(user.id, key));
  const results = ops.map(({ id }, index) => {
    const error = readings[index].problem;
    return error ? { id, ok: false, error } : { id, ok: true };
  });
  return { user, rows: [...changed.values()], replaced, results, position };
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
    plan instanceof Error ? plan : { results: plan.results, since: sinceAt(plan.position, plan.user) },
  );
}

const canShareTransaction = (pushes, next) =>
  pushes.length < MAX_PUSHES_TOGETHER &&
  pushes.every(({ userId }) => userId !== next.userId) &&
  pushes.reduce((count, { ops }) => count + ops.length, next.ops.length) <= MAX_OPS;

/**
 * A push is applied whole, under its user's lock, and answered after the commit. Small pushes of different users that
 * arrive together share one transaction, since round trips and the flush to disk are nearly all that they cost.
 * @returns {(userId: string, body: {since?: string, ops: object[]}) => Promise<{results: object[], since: string}>}
 */
export function createPusher({ db, clock, settings }) {
  const push = inBatches(
    (pushes) => db.transaction().execute((trx) => applyPushes(trx, pushes, clock.now(), settings.accountQuotaMb)),
    canShareTransaction,
  );
  return (userId, body) => push(readPush(userId, body));
}
