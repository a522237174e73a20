import { createSerial } from './serial.js';

// Each call to expo-sqlite crosses to another thread and back, which costs more than most statements do.
const MOST_PREPARED = 100;

/**
 * Runs statements on an expo-sqlite connection, one at a time and in as few calls as it can.
 * @returns {import('./database.js').Sql & {close: () => Promise<void>}}
 */
export function statementsOn(connection) {
  const inTurn = createSerial();
  // By their text, the least recently used first.
  const prepared = new Map();
  let waitingValues = null;

  // Finalizing reports a statement's last failure once more.
  const discard = (statement) => statement.finalizeAsync().catch(() => {});

  async function execute(source, params, readResult) {
    const statement = prepared.get(source) ?? (await connection.prepareAsync(source));
    prepared.delete(source);
    let result;
    try {
      result = await readResult(await statement.executeAsync(params));
    } catch (error) {
      await discard(statement);
      throw error;
    }
    if (prepared.set(source, statement).size > MOST_PREPARED) {
      const [[oldestSource, oldest]] = prepared;
      prepared.delete(oldestSource);
      await discard(oldest);
    }
    return result;
  }

  // Read to its end, a statement holds no lock while it stays prepared.
  const rowsOf = (source, params) => execute(source, params, (result) => result.getAllAsync());

  async function readValues(asked) {
    if (waitingValues?.asked === asked) waitingValues = null;
    const columns = asked.map(({ source }, index) => `(${source}) AS "${index}"`);
    const [row] = await rowsOf(
      `SELECT ${columns}`,
      asked.flatMap(({ params }) => params),
    );
    return row;
  }

  async function value(source, params = []) {
    if (!waitingValues) {
      const asked = [];
      waitingValues = { asked, row: inTurn(() => readValues(asked)) };
    }
    const index = waitingValues.asked.push({ source, params }) - 1;
    return (await waitingValues.row)[index];
  }

  /** Values that are asked for later must see what this task did. */
  function afterValues(task) {
    waitingValues = null;
    return inTurn(task);
  }

  return {
    value,
    all: (source, params = []) => inTurn(() => rowsOf(source, params)),
    run: (source, params = []) => afterValues(() => execute(source, params, ({ changes }) => ({ changes }))),
    exec: (source) => afterValues(() => connection.execAsync(source)),
    close: () =>
      afterValues(async () => {
        await Promise.all(Array.from(prepared.values(), discard));
        prepared.clear();
        await connection.closeAsync();
      }),
  };
}
