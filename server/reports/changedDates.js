import { datesBetween } from '#core/basics/dates.js';
import { DAY_TABLES, UNDATED_TABLES } from '#core/journal/days.js';
import { lastDateOf } from '#core/reintroductions/index.js';
import { TABLES } from '#core/schema/tables.js';
import { giveWay } from '../jobs/giveWay.js';
import { anchorOf, rowKey, rowsByKey } from '../sync/rows.js';
import { UNDATED_INPUTS } from './inputs.js';

const CHANGES_PER_SLICE = 1000;

const changesIn = (db, source, user, [after, upTo]) =>
  db
    .selectFrom(source)
    .select(['tableName', 'anchor'])
    .where('userId', '=', user.id)
    .where('seq', '>', after)
    .where('seq', '<=', upTo);

/** A meal item has its meal's date. If the meal was deleted, `replacedRows` holds that date. */
async function datesOf(db, user, entries) {
  const [dates, parentKeys] = [[], []];
  for (const { tableName, anchor } of entries.filter((entry) => entry.anchor)) {
    const { parent } = TABLES[tableName];
    if (parent) parentKeys.push(rowKey(parent.table, anchor));
    else dates.push(anchor);
  }
  const parents = [...(await rowsByKey(db, user.id, parentKeys)).values()];
  return [...dates, ...parents.map((parent) => parent && anchorOf(parent)).filter(Boolean)];
}

/** The dates of the entries that `entriesIn` finds among the changes since `head`, read a slice at a time. */
async function datesSince(db, user, head, entriesIn) {
  const dates = new Set();
  for (let after = head; after < user.head; after += CHANGES_PER_SLICE) {
    if (after > head) await giveWay();
    for (const date of await datesOf(db, user, await entriesIn([after, after + CHANGES_PER_SLICE]))) dates.add(date);
  }
  return dates;
}

const datesIn = (db, source, user, head) =>
  datesSince(db, user, head, (slice) =>
    changesIn(db, source, user, slice).where('tableName', 'in', DAY_TABLES).distinct().execute(),
  );

/** The dates of the entries that name one of these undated rows, such as the days on which a factor was recorded. */
function datesUsing(db, user, undated) {
  const fields = [...new Set(undated.map(({ tableName }) => UNDATED_INPUTS[tableName].usedThrough))];
  const ids = new Set(undated.map(({ anchor }) => anchor));
  const tables = DAY_TABLES.filter((table) => fields.some((field) => TABLES[table].fields[field]));
  const namesOne = ({ payload }) => fields.some((field) => ids.has(payload?.[field]));
  return datesSince(db, user, 0, async (slice) => {
    const entries = await changesIn(db, 'syncRows', user, slice)
      .select('body')
      .where('tableName', 'in', tables)
      .execute();
    return entries.filter(({ body }) => namesOne(JSON.parse(body)));
  });
}

/** The days of the reintroductions that these rows are or belong to, or null if one was deleted. */
async function datesOfTests(db, user, rows) {
  const keys = rows.map(({ tableName, anchor }) =>
    rowKey('Reintroduction', UNDATED_INPUTS[tableName].testIdIn(anchor)),
  );
  const tests = [...(await rowsByKey(db, user.id, keys)).values()].filter(Boolean).map(({ payload }) => payload);
  return tests.every(Boolean) ? tests.flatMap((test) => datesBetween(test.startDate, lastDateOf(test))) : null;
}

/** Every date that has an entry. */
export const loggedDates = async (db, user) => [...(await datesIn(db, 'syncRows', user, 0))];

/** The dates on which something that reports read has changed since `head`, or null if that may be any date. */
export async function changedDates(db, user, head) {
  const undated = await changesIn(db, 'replacedRows', user, [head, user.head])
    .where('tableName', 'in', UNDATED_TABLES)
    .distinct()
    .execute();
  const [used, ofTests] = ['usedThrough', 'testIdIn'].map((way) =>
    undated.filter(({ tableName }) => UNDATED_INPUTS[tableName]?.[way]),
  );
  const testDates = await datesOfTests(db, user, ofTests);
  if (!testDates || used.length + ofTests.length < undated.length) return null;
  return [
    ...testDates,
    ...(await datesIn(db, 'syncRows', user, head)),
    ...(await datesIn(db, 'replacedRows', user, head)),
    ...(used.length > 0 ? await datesUsing(db, user, used) : []),
  ];
}
