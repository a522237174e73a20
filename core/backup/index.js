export { BackupRefusal, UNPACK_LIMIT_BYTES, UNPACK_LIMIT_MB } from './format.js';
export { readBackup } from './readBackup.js';
export { tableTitle } from './wording.js';
export { countRows, writeBackup } from './writeBackup.js';
