import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';

// The ledger lists the ids of deleted accounts outside the database, where restoring a backup cannot undo it.
const ledgerIn = (dataDir) => join(dataDir, 'deleted-accounts.txt');
// Only at a line's end, since a write that broke off leaves part of an id before the next.
const USER_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?= *$)/gm;

export async function readLedger(dataDir) {
  const text = await readFile(ledgerIn(dataDir), { encoding: 'utf8', flag: 'a+' });
  return new Set(text.match(USER_ID));
}

export async function addToLedger(dataDir, userIds) {
  const ledger = await open(ledgerIn(dataDir), 'a', 0o600);
  try {
    await ledger.appendFile(userIds.map((id) => `${id}\n`).join(''));
    await ledger.sync();
  } finally {
    await ledger.close();
  }
}
