/** The journal's first date, or null while it is empty. */
export async function readEarliestDate(store) {
  const [{ date }] = await store.query('SELECT min(date) AS date FROM DayLog', []);
  return date;
}
