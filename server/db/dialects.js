import { CompiledQuery, PostgresAdapter, sql } from 'kysely';

// All that the two databases do differently once they are open.

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the selected rows until the transaction ends. SQLite runs one transaction at a time anyway. */
export const lockingRows = (trx, query) => (isPostgres(trx) ? query.forUpdate() : query);

/**
 * Runs a statement that holds a long `values` list. The query builder would spend more on it than the database does.
 * @param {(values: string) => string} statement Gives the SQL around the list.
 * @param {unknown[][]} tuples At least one, all of one length.
 */
export async function withValues(db, statement, tuples) {
  const parameters = [];
  const mark = isPostgres(db) ? (value) => `$${parameters.push(value)}` : (value) => parameters.push(value) && '?';
  const values = `values ${tuples.map((tuple) => `(${tuple.map(mark)})`)}`;
  await db.executeQuery(CompiledQuery.raw(statement(values), parameters));
}

/** A condition on a long list of texts, which travels as a single parameter. */
export const isAmong = (db, column, keys) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${keys})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(keys)}))`;

/** The database's path. It is empty for PostgreSQL, and for SQLite in memory. */
export const sqliteFileOf = async (db) =>
  isPostgres(db) ? '' : (await sql`pragma database_list`.execute(db)).rows[0].file;
