import { Tinypool } from 'tinypool';
import { MINUTE_MS } from '../instants.js';

const IDLE_MS = 5 * MINUTE_MS;

/**
 * Runs the function that `module` exports as `name` on another thread, one call at a time, so that no request waits
 * for it. The thread starts with the first call. Arguments and results must be plain data.
 * @param {URL} module
 * @returns {{run(argument: unknown): Promise<unknown>, destroy(): Promise<void>}}
 */
export const threadFor = (module, name) =>
  new Tinypool({ filename: module.href, name, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
