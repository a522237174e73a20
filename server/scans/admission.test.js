import assert from 'node:assert/strict';
import { request as startRequest } from 'node:http';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { outcomeOf } from '../../test/support/apiClient.js';
import { onEachDatabase } from '../../test/support/databases.js';
import { scanForm } from '../../test/support/drawMenu.js';
import { MAX_UPLOADS_AT_ONCE } from './admission.js';

const LIMIT = { timeout: 60_000 };

/** Starts an upload for each token and finishes none, so a reply can only be one that needed no photo. */
function startUploads(url, tokens) {
  const refusals = [];
  const uploads = tokens.map((token) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const upload = startRequest(`${url}/scans`, { method: 'POST', headers }, (reply) =>
      refusals.push(reply.statusCode),
    );
    upload.write('--x\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nthe start of a photo');
    return upload.on('error', () => {});
  });
  return {
    async refusals(count) {
      while (refusals.length < count) await pause(10);
      return refusals;
    },
    abandon: () => uploads.forEach((upload) => upload.destroy()),
  };
}

const isRead = async ({ request }) =>
  outcomeOf(await request('POST', '/scans', scanForm(Buffer.from('text')))) === '400 not_an_image';

onEachDatabase('photos that arrive together', ({ start }) => {
  test("one user's are refused unread from the fourth on, and others get in", LIMIT, async (t) => {
    const { url, signUp } = await start(t);
    const [hasty, other] = [await signUp(), await signUp()];
    const uploads = startUploads(url, Array(20).fill(hasty.token));
    const refusals = await uploads.refusals(17);
    assert.equal(await isRead(other), true);
    assert.deepEqual(refusals, Array(17).fill(429));

    uploads.abandon();
    while (!(await isRead(hasty))) await pause(10);
  });

  test("many users' are limited too, and abandoned ones free their places", LIMIT, async (t) => {
    const { url, signUp } = await start(t);
    const accounts = await Promise.all(Array.from({ length: MAX_UPLOADS_AT_ONCE + 1 }, () => signUp()));
    const uploads = startUploads(
      url,
      accounts.map(({ token }) => token),
    );
    assert.deepEqual(await uploads.refusals(1), [429]);
    assert.equal(await isRead(accounts[0]), false);

    uploads.abandon();
    while (!(await isRead(accounts[0]))) await pause(10);
  });
});
