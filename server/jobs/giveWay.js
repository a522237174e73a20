import { setTimeout as pause } from 'node:timers/promises';

// A request takes several turns of the event loop, so one free turn would not be enough for it.
const PAUSE_MS = 4;

/** Long work calls this between its slices. SQLite answers without ever yielding, so no request gets in otherwise. */
export const giveWay = () => pause(PAUSE_MS);
