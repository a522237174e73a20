import { positionIn, sinceAt, unknownSince } from './cursor.js';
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

  const page = await rowsOf(db, user.id)
    .select(['seq', 'body'])
    .where('seq', '>', position)
    .where('seq', '<=', user.head)
    .orderBy('seq')
    .limit(PAGE_ROWS)
    .execute();
  const reached = page.length === PAGE_ROWS ? page.at(-1).seq : user.head;
  const bodies = page.map(({ body }) => body);
  return { bodies, more: reached < user.head, progress: reached / user.head, since: sinceAt(reached, user) };
}
