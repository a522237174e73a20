const required = (column) => column.notNull();
const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

async function change(db) {
  // Set while a deleted account's rows are being erased.
  await db.schema.alterTable('users').addColumn('deletedAt', 'text').execute();

  await db.schema.dropTable('reportSources').execute();
  // Every period that ended before this date has its report. With null, all of them are made again.
  await db.schema.alterTable('reportChecks').addColumn('madeUntil', 'text').execute();
  await db.schema
    .createTable('replacedRows')
    .addColumn('userId', 'text', owner)
    .addColumn('seq', 'integer', required)
    .addColumn('tableName', 'text', required)
    .addColumn('anchor', 'text', required)
    .execute();
  await db.schema.createIndex('replacedRowsBySeq').on('replacedRows').columns(['userId', 'seq']).execute();
}

export const up = (db) => (db.isTransaction ? change(db) : db.transaction().execute(change));
