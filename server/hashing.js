import { hash } from 'node:crypto';

/** What is stored in place of a key, code, token or address. */
export const hashOf = (secret) => hash('sha256', secret, 'base64url');
