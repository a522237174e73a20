import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { BackupRefusal, JOURNAL_FILE } from './format.js';
import { drainStream } from './pacing.js';

// JSZip's own checksum option inflates every file with no limit and no pause, so its parsed header is read here.
const headerOf = (entry) => entry._data;

async function openZip(bytes) {
  try {
    return await JSZip.loadAsync(bytes);
  } catch (error) {
    if (/encrypted|compression .* unknown/is.test(error.message)) throw new BackupRefusal('unsupported');
    const startsLikeZip = String.fromCharCode(bytes[0], bytes[1]) === 'PK';
    throw new BackupRefusal(startsLikeZip ? 'damaged' : 'foreign');
  }
}

/** Zipping again puts the files in a folder, and some Windows tools write its path with backslashes. */
const isJournal = (entry) => entry.name.split(/[/\\]/).pop().toLowerCase() === JOURNAL_FILE;

async function inflateText(entry, limitBytes, onProgress) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts = [];
  let size = 0;
  let checksum = 0;
  await drainStream(entry.internalStream('uint8array'), (chunk, done) => {
    size += chunk.length;
    if (size > limitBytes) throw new BackupRefusal('tooLarge');
    checksum = CRC32.buf(chunk, checksum);
    parts.push(decoder.decode(chunk, { stream: true }));
    onProgress(done);
  });
  if (checksum !== headerOf(entry).crc32) throw new BackupRefusal('damaged');
  return parts.join('');
}

/** The parsed journal.json of a ZIP. No other file in it is unpacked. @throws {BackupRefusal} */
export async function unpackJournal(bytes, { limitBytes, onProgress }) {
  const entries = Object.values((await openZip(bytes)).files).filter((entry) => !entry.dir);

  // The sizes that a ZIP declares allow a quick refusal. They can be false, so inflating counts again.
  const declared = entries.reduce((sum, entry) => sum + ((headerOf(entry).uncompressedSize ?? 0) >>> 0), 0);
  if (declared > limitBytes) throw new BackupRefusal('tooLarge');

  const journals = entries.filter(isJournal);
  if (journals.length !== 1) throw new BackupRefusal(journals.length === 0 ? 'foreign' : 'several');
  try {
    return JSON.parse(await inflateText(journals[0], limitBytes, onProgress));
  } catch (error) {
    throw error instanceof BackupRefusal ? error : new BackupRefusal('damaged');
  }
}
