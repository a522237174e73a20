export const FORMAT_NAME = 'histamine-journal';
export const FORMAT_VERSION = 1;
export const JOURNAL_FILE = 'journal.json';
export const ACCOUNT_TABLE = 'User';

/** The most that a ZIP may unpack to. A phone holds all of journal.json in memory while it reads it. */
export const UNPACK_LIMIT_MB = 200;
export const UNPACK_LIMIT_BYTES = UNPACK_LIMIT_MB * 1_000_000;

/** Why a file is not restored. The app translates `code`. */
export class BackupRefusal extends Error {
  /**
   * @param {'foreign' | 'damaged' | 'newer' | 'tooLarge' | 'unsupported' | 'several' | 'badEntry'} code
   * @param {{table: string, entry: number, field: string}} [place] For `badEntry`; entries count from 1.
   */
  constructor(code, place) {
    super(`The file cannot be restored: ${code}`);
    this.code = code;
    this.place = place;
  }
}
