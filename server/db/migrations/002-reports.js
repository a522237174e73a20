const required = (column) => column.notNull();
const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

export async function up(db) {
  // The state in which the schedule last saw each account, and when its next period ends.
  await db.schema
    .createTable('reportChecks')
    .addColumn('userId', 'text', (column) => owner(column).primaryKey())
    .addColumn('head', 'integer', required)
    .addColumn('subscription', 'text', required)
    .addColumn('dueAt', 'text', required)
    .execute();
  await db.schema
    .createTable('reportSources')
    .addColumn('userId', 'text', owner)
    .addColumn('kind', 'text', required)
    .addColumn('periodStart', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addPrimaryKeyConstraint('reportSourcesByPeriod', ['userId', 'kind', 'periodStart'])
    .execute();
}
