import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATABASES } from '../support/server.js';
import { checkSyncInvariants } from './simulation/index.js';

const SEEDS = { sqlite: { firstSeed: 1, seeds: 60 }, postgres: { firstSeed: 61, seeds: 15 } };

for (const database of DATABASES) {
  test(`no edit is lost and all devices agree, through every kind of fault (${database})`, async () => {
    const tally = await checkSyncInvariants({ ...SEEDS[database], database });
    for (const kind of [
      'edits',
      'undos',
      'outlived',
      'waited',
      'crashes',
      'restores',
      'lostRequest',
      'lostReply',
      'repeated',
      'late',
    ]) {
      assert.ok(tally[kind] > 0, `no story had ${kind}`);
    }
  });
}
