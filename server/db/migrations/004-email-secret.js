// One row, by which a process knows whether it has the secret that the email addresses were hashed with.
export async function up(db) {
  await db.schema
    .createTable('secretChecks')
    .addColumn('name', 'text', (column) => column.notNull().primaryKey())
    .addColumn('fingerprint', 'text', (column) => column.notNull())
    .execute();
}
