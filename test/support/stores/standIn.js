import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

export const APP_ID = 'app.histaminejournal';
export const MONTH_MS = 30 * 86_400_000;

/**
 * What both stand-in stores share: a loopback server, a folder for key files, and a ledger of subscriptions that a
 * test edits. While `trouble` is set, the server answers with that status, or for 'silence' not at all.
 * @param {(request: {path: string, token?: string, body: string}) => Promise<[number, object?]>} answer Throws for a 401.
 */
export async function startStandIn(clock, answer) {
  const folder = mkdtempSync(join(tmpdir(), 'journal-store-'));
  const server = createServer(async (request, response) => {
    const call = { path: request.url, token: request.headers.authorization?.slice(7), body: await text(request) };
    standIn.paths.push(call.path);
    if (standIn.trouble === 'silence') return;
    const [status, body] = standIn.trouble ? [standIn.trouble] : await answer(call).catch(() => [401]);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}`,
    trouble: null,
    paths: [],
    sold: new Map(),
    /** `state` is 'active', 'grace', 'retrying', 'expired', 'refunded' or, on Google Play, 'pending'. */
    sell(ownerId, overrides) {
      const id = String(2_000_000_000 + standIn.sold.size);
      const sale = {
        id,
        ownerId,
        appId: APP_ID,
        productId: 'histamine_journal_monthly',
        state: 'active',
        renews: true,
      };
      standIn.sold.set(id, Object.assign(sale, { endsAt: clock.now() + MONTH_MS }, overrides));
      return sale;
    },
    keyFile(name, content) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
      rmSync(folder, { recursive: true });
    },
  };
  return standIn;
}
