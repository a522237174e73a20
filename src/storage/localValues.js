// JSON values that stay on this device: drafts, preferences and the state of sync.

export const localTopic = (key) => `local:${key}`;

export const readLocal = async (sql, key) =>
  JSON.parse(await sql.value('SELECT value FROM local WHERE key = ?', [key]));

/** Null removes the key. A value that is already there touches neither the disk nor its readers. */
export async function writeLocal(sql, key, value) {
  const { changes } = await (value == null
    ? sql.run('DELETE FROM local WHERE key = ?', [key])
    : sql.run(
        'INSERT INTO local VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value WHERE value != excluded.value',
        [key, JSON.stringify(value)],
      ));
  if (changes > 0) sql.touch(localTopic(key));
}
