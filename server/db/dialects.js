import { PostgresAdapter, sql } from 'kysely';

// All that the two databases do differently once they are open.

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the selected rows until the transaction ends. SQLite runs one transaction at a time anyway. */
export const lockingRows = (trx, query) => (isPostgres(trx) ? query.forUpdate() : query);

/** SQLite's write-ahead log holds old copies of pages, deleted content included, until it is emptied. */
export async function dropOldPages(db) {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
