import { TABLES } from '#core/schema/tables.js';

// A row is kept as the JSON that it travels as, so no value changes on its way through SQLite.
// Each field is also a generated column, for queries and indexes.
function statementsFor([table, { fields, dated, parent, indexes = [] }], existing) {
  const columns = Object.keys(fields).map((field) => [field, `AS (payload ->> '$.${field}')`]);
  const anchors = [dated, parent?.field].filter(Boolean).map((field) => [field]);
  return [
    `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY NOT NULL, payload TEXT NOT NULL, stamps TEXT NOT NULL)`,
    ...[['marks', 'TEXT'], ...columns]
      .filter(([name]) => !existing.has(`${table}.${name}`))
      .map(([name, definition]) => `ALTER TABLE ${table} ADD COLUMN "${name}" ${definition}`),
    ...[...anchors, ...indexes]
      .filter((names) => !existing.has(`${table}(${names})`))
      .map((names) => `CREATE INDEX ${[table, ...names].join('_')} ON ${table} (${names.map((name) => `"${name}"`)})`),
    `INSERT INTO ${table} (id, payload, stamps, marks)
     SELECT id, payload, stamps, marks FROM unknownRow WHERE tableName = '${table}'`,
    `DELETE FROM unknownRow WHERE tableName = '${table}'`,
  ];
}

const COLUMNS_AND_INDEXES = `
  SELECT part.name || '.' || field.name AS name
  FROM sqlite_master AS part, pragma_table_xinfo(part.name) AS field WHERE part.type = 'table'
  UNION ALL SELECT tbl_name || '(' || (SELECT group_concat(name) FROM pragma_index_info(part.name)) || ')'
  FROM sqlite_master AS part WHERE type = 'index'`;

/**
 * Adds the tables, columns and indexes that core/schema declares and the file lacks. Rows that arrived from a newer
 * app before their table was declared here move into it.
 */
export async function addDeclaredTables(sql) {
  const existing = new Set((await sql.all(COLUMNS_AND_INDEXES)).map(({ name }) => name));
  const statements = Object.entries(TABLES).flatMap((table) => statementsFor(table, existing));
  await sql.exec(statements.join(';\n'));
}
