// The photos that wait to be read. They are kept here so that any process can read one, also after a restart.
export async function up(db) {
  const required = (column) => column.notNull();
  const goesWith = (owner) => (column) => column.notNull().references(owner).onDelete('cascade');
  await db.schema
    .createTable('scanQueue')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('userId', 'text', goesWith('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('claimedUntil', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('context', 'text', required)
    .execute();
  await db.schema.createIndex('scanQueueByUser').on('scanQueue').column('userId').execute();
  // Apart from the queue's rows, because SQLite writes a whole row again at each renewal of its claim.
  await db.schema
    .createTable('scanPhotos')
    .addColumn('id', 'text', (column) => goesWith('scanQueue.id')(column).primaryKey())
    .addColumn('photo', 'bytea', required)
    .execute();
}
