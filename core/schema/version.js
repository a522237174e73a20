import { v5 as uuidFromName } from 'uuid';
import { TABLES } from './tables.js';

let version;

/** Changes whenever a declaration does. Two versions are the same or not: neither is the greater. */
export const schemaVersion = () => (version ??= uuidFromName(JSON.stringify(TABLES), uuidFromName.URL).slice(-12));
