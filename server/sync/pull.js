import { ownChangesIn, positionIn, sinceAt, unknownSince } from './cursor.js';
import { rowsOf } from './rows.js';

const PAGE_ROWS = 1000;

/**
 * The next page of changes, each as JSON text. It takes no lock: all rows up to `user.head` were committed with
 * that head, and a row that has changed since has moved past it, where the next pull finds it.
 * `progress` is the share of the account's changes that the device then has.
 */
export async function pullPage(db, user, since) {
  const position = await positionIn(db, user, since);
  if (position === null) throw unknownSince();
  if (position === user.head) return { bodies: [], more: false, progress: 1, since: sinceAt(position, user) };

  const own = ownChangesIn(since);
  const bodies = [];
  let reached = position;
  while (reached < user.head && bodies.length < PAGE_ROWS) {
    if (reached >= own?.after && reached < own.upTo) {
      reached = Math.min(user.head, own.upTo);
      continue;
    }
    // PostgreSQL has no statistics of a journal that just arrived, and would sort all the rest of it for each page.
    const upTo = Math.min(user.head, reached + PAGE_ROWS, reached < own?.after ? own.after : Infinity);
    const room = PAGE_ROWS - bodies.length;
    const rows = await rowsOf(db, user.id)
      .select(['seq', 'body'])
      .where('seq', '>', reached)
      .where('seq', '<=', upTo)
      .orderBy('seq')
      .limit(room)
      .execute();
    bodies.push(...rows.map(({ body }) => body));
    reached = rows.length === room ? rows.at(-1).seq : upTo;
  }
  return { bodies, more: reached < user.head, progress: reached / user.head, since: sinceAt(reached, user, own) };
}
