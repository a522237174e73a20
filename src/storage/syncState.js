// The store's side of sync. Each function is one transaction.
import { isTableName } from '#core/schema/newerData.js';
import { readLocal, writeLocal } from './localValues.js';
import { QUEUED, enqueueEverything, retryEntries, settleOps, waitingOps } from './outbox.js';
import { mergePulled } from './pulledRows.js';
import { forgetExpired } from './setAside.js';

const SINCE = 'sync.since';
const PULL_AGAIN = 'sync.pullAgain';
const SERVER_SCHEMA = 'sync.serverSchema';
// A server of release 1.0 names no schema version.
const FIRST_RELEASE = '1.0';
/** A local key that is true while the last pull reached its end. */
export const CAUGHT_UP = 'sync.caughtUp';

export const readSince = (sql) => readLocal(sql, SINCE);

/** A server of release 1.0 takes every delete for final, and one that has not answered yet may be such a server. */
export const mayDeleteForGood = async (sql) =>
  ((await readLocal(sql, SERVER_SCHEMA)) ?? FIRST_RELEASE) === FIRST_RELEASE;

/** Nothing is offered until the user has agreed to their health data being stored. */
export async function nextOps(sql, limit, afterId) {
  const consent = await sql.value('SELECT 1 FROM Profile WHERE consentedAt IS NOT NULL');
  return consent ? waitingOps(sql, limit, afterId) : [];
}

export async function savePushed(sql, { answers, since }) {
  await settleOps(sql, answers);
  await writeLocal(sql, SINCE, since);
}

// One statement, since this is most of what an idle poll costs.
const STANDING = `SELECT
  EXISTS (SELECT 1 FROM setAside) AS hasSetAside,
  EXISTS (SELECT 1 FROM local WHERE key = '${PULL_AGAIN}') AS pullAgain,
  (SELECT value ->> '$' FROM local WHERE key = '${SERVER_SCHEMA}') AS knownSchema,
  (SELECT value FROM local WHERE key = 'account') AS heldAccount`;

/** `accountBefore` is the account's standing as the device held it when it asked for the page. */
export async function savePulled(sql, page) {
  const { rows, since, more, account, accountBefore, serverTime: now, schema = FIRST_RELEASE } = page;
  const [{ hasSetAside, pullAgain, knownSchema, heldAccount }] = await sql.all(STANDING);
  const storable = rows.filter(({ table }) => isTableName(table));
  await mergePulled(sql, storable, {
    now,
    hasSetAside: hasSetAside && rows.length > 0,
    keepsMarks: schema !== FIRST_RELEASE,
  });
  await writeLocal(sql, SINCE, since);
  await writeLocal(sql, CAUGHT_UP, !more);
  // A purchase made while the page was on its way is newer than the page.
  const isOvertaken = heldAccount !== null && heldAccount !== JSON.stringify(accountBefore);
  if (account && !isOvertaken) await writeLocal(sql, 'account', account);
  if (more) return;

  // Only now has the device heard of every delete that an older server made final, and of every entry that returned.
  if (schema !== knownSchema) {
    await writeLocal(sql, SERVER_SCHEMA, schema);
    await retryEntries(sql);
  }
  if (hasSetAside) await forgetExpired(sql, now);
  // The old cursor was used first, because only that shows whether the server was restored from a backup.
  if (pullAgain) await rewind(sql);
}

async function rewind(sql) {
  await writeLocal(sql, SINCE, null);
  await writeLocal(sql, PULL_AGAIN, null);
  sql.touch(QUEUED);
}

/** Offers the whole journal again and pulls from the start. Merging makes both harmless where nothing was lost. */
export async function startOver(sql, now) {
  await enqueueEverything(sql, now);
  await rewind(sql);
  await writeLocal(sql, CAUGHT_UP, false);
}
