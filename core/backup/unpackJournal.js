import CRC32 from 'crc-32';
import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { sum } from '../basics/arithmetic.js';
import { BackupRefusal, FORMAT_NAME, JOURNAL_FILE } from './format.js';
import { drainStream, joinChunks } from './pacing.js';

const COMPRESSIONS = { 0: 'STORE', 8: 'DEFLATE' };
const MAX_FILES = 65_535;
const MAX_ZIPS_DEEP = 3;
// Where the ZIP format puts the checksum of an archive's first file.
const CHECKSUM_OFFSET = 14;

/** Zipping again puts the files in a folder, and some Windows tools write its path with backslashes. */
const baseName = ({ name }) => name.split(/[/\\]/).pop().toLowerCase();
const isJournal = (file) => baseName(file) === JOURNAL_FILE;
// macOS adds a `._` twin of each file.
const isZip = (file) => /^(?!\._).*\.zip$/.test(baseName(file));
const isNamedAsExport = (file) => isZip(file) && baseName(file).includes(FORMAT_NAME);

/** Each file's name, declared size and compression, which JSZip does not tell. Nothing is unpacked. */
function listFiles(bytes) {
  const files = [];
  const note = (file) => {
    if (files.push(file) > MAX_FILES) throw new RangeError('Too many files');
    return false;
  };
  try {
    unzipSync(bytes, { filter: note });
  } catch {
    throw new BackupRefusal(String.fromCharCode(bytes[0], bytes[1]) === 'PK' ? 'damaged' : 'foreign');
  }
  return files;
}

/** The one file that is the journal or holds it, as a JSZip entry, with the checksum that the archive gives for it. */
async function findEntry(bytes, limitBytes) {
  const files = listFiles(bytes);
  // The sizes that a ZIP declares allow a quick refusal. They can be false, so inflating counts again.
  if (sum(files.map(({ originalSize }) => originalSize)) > limitBytes) throw new BackupRefusal('tooLarge');

  const isWanted = [isJournal, isNamedAsExport].find((test) => files.some(test)) ?? isZip;
  const [file, another] = files.filter(isWanted);
  if (!file || another) throw new BackupRefusal(isWanted === isZip ? 'foreign' : 'several');

  // Its list of files is whole, so what stops JSZip is a password or a compression that it lacks.
  const zip = await JSZip.loadAsync(bytes).catch(() => null);
  const compression = COMPRESSIONS[file.compression];
  if (!zip || !compression) throw new BackupRefusal('unsupported');

  // JSZip's own check inflates every file with no limit and no pause. Writing the entry out alone, in the
  // compression that it has, copies its checksum to a known place without inflating it.
  const entry = Object.values(zip.files).find(isWanted);
  const alone = Object.assign(new JSZip(), { files: { [JOURNAL_FILE]: entry } });
  const copy = await alone.generateAsync({ type: 'uint8array', compression });
  return { entry, checksum: new DataView(copy.buffer, copy.byteOffset).getInt32(CHECKSUM_OFFSET, true) };
}

async function inflate({ entry, checksum }, { limitBytes, onProgress }, convert) {
  const parts = [];
  let size = 0;
  let found = 0;
  await drainStream(entry.internalStream('uint8array'), (chunk, done) => {
    size += chunk.length;
    if (size > limitBytes) throw new BackupRefusal('tooLarge');
    found = CRC32.buf(chunk, found);
    parts.push(convert(chunk));
    onProgress?.(done);
  });
  if (found !== checksum) throw new BackupRefusal('damaged');
  return parts;
}

async function unpack(bytes, options, depth) {
  const found = await findEntry(bytes, options.limitBytes);
  if (isJournal(found.entry)) {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return JSON.parse((await inflate(found, options, (chunk) => decoder.decode(chunk, { stream: true }))).join(''));
  }
  if (depth === MAX_ZIPS_DEEP) throw new BackupRefusal('foreign');
  const inner = await inflate(found, { limitBytes: options.limitBytes }, (chunk) => chunk);
  return unpack(joinChunks(inner), options, depth + 1);
}

/**
 * The parsed journal.json of a ZIP, or of the ZIP inside it. No other file is unpacked.
 * @param {{limitBytes: number, onProgress: (done: number) => void}} options
 * @throws {BackupRefusal}
 */
export const unpackJournal = (bytes, options) =>
  unpack(bytes, options, 1).catch((error) => {
    throw error instanceof BackupRefusal ? error : new BackupRefusal('damaged');
  });
