import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { mealOp, sessionAt, upsertOp } from './apiClient.js';
import { spawnServer } from './serverProcess.js';

const WRITERS = 4;

/** Sends meals with their items until the server is gone. Each request is noted before it leaves. */
async function keepWriting(url, writer, onAcknowledged) {
  for (;;) {
    const mealId = randomUUID();
    const items = Array.from({ length: 1 + (writer.requests.length % 5) ** 3 }, () =>
      upsertOp('MealItem', randomUUID(), { mealId, freeText: 'rice' }),
    );
    const ops = [mealOp(mealId), ...items];
    const request = { rowIds: ops.map(({ rowId }) => rowId), acknowledged: false };
    writer.requests.push(request);
    const reply = await sessionAt(url, writer.token)
      .request('POST', '/sync', { since: writer.since, ops })
      .catch(() => null);
    if (!reply) return;
    // A 409 here would mean that the server had forgotten a state that it had acknowledged.
    assert.equal(reply.status, 200);
    request.acknowledged = true;
    writer.since = reply.body.since;
    onAcknowledged();
  }
}

/**
 * Kills the real server with SIGKILL in the middle of writes, `kills` times, and then reads everything back.
 * @returns {Promise<{acknowledged: number, lost: number, halfApplied: number}>} Ops, ops and requests.
 */
export async function killDuringWrites(storage, kills) {
  let server = await spawnServer(storage.env);
  try {
    const writers = [];
    while (writers.length < WRITERS) writers.push({ ...(await server.signUp()), requests: [] });

    for (let kill = 0; kill < kills; kill += 1) {
      let writing;
      await new Promise((resolve, reject) => {
        writing = Promise.all(writers.map((writer) => keepWriting(server.url, writer, resolve)));
        writing.then(resolve, reject);
      });
      await pause(20 + ((kill * 37) % 150));
      await server.stop('SIGKILL');
      await writing;
      server = await spawnServer(storage.env);
    }

    const counts = { acknowledged: 0, lost: 0, halfApplied: 0 };
    for (const { token, requests } of writers) {
      const stored = new Set((await sessionAt(server.url, token).pull()).rows.map(({ rowId }) => rowId));
      for (const { rowIds, acknowledged } of requests) {
        const missing = rowIds.filter((rowId) => !stored.has(rowId)).length;
        counts.acknowledged += acknowledged ? rowIds.length : 0;
        counts.lost += acknowledged ? missing : 0;
        counts.halfApplied += Number(missing > 0 && missing < rowIds.length);
      }
    }
    return counts;
  } finally {
    await server.stop();
  }
}
