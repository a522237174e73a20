import { z } from 'zod';

// The device and the server must agree on when two spellings are the same credential.

export const EMAIL_CODE_LENGTH = 6;

// The domain may be in any script, and needs its ending: "ana@gmail" is a slip, and its code would never come.
const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const emailAddress = z.string().trim().toLowerCase().normalize().max(254).regex(ADDRESS, 'Not an email address');

/** A private key without its spaces and dashes, and with letters that were misread for digits put right. */
export const foldKey = (typed) =>
  typed
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');

export const keyGroups = (key) => foldKey(key).match(/.{1,4}/g);
