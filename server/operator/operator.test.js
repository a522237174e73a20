import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../test/support/server.js';

async function operatorOf(env) {
  const server = await startServer({ env });
  return (await server.request('GET', '/operator').finally(server.stop)).body;
}

test('anyone can learn who runs the server', async () => {
  const env = { OPERATOR_NAME: ' Sănătate & Söhne SRL ', OPERATOR_CONTACT: 'privacy@example.org' };
  assert.deepEqual(await operatorOf(env), { name: 'Sănătate & Söhne SRL', contact: 'privacy@example.org' });
  assert.deepEqual(await operatorOf({}), { name: null, contact: null });
});
