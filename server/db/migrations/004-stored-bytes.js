import { sql } from 'kysely';

export async function up(db) {
  // An integer ends at 2 GB on PostgreSQL, whose driver gives a bigint as text.
  await db.schema
    .alterTable('users')
    .addColumn('storedBytes', 'double precision', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update users set "storedBytes" =
    coalesce((select sum(octet_length(body) + 300) from "syncRows" where "userId" = users.id), 0)`.execute(db);
}
