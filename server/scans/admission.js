import { ApiError } from '../http/errors.js';
import { countWaiting, refuseLongQueue } from './queue.js';

// A photo is held in memory, in several copies, on its way into the database.
export const MAX_UPLOADS_AT_ONCE = 12;

/**
 * Decides on an upload before any of it is read. A photo that is still arriving counts as one that waits.
 * @returns {<Result>(userId: string, receive: () => Promise<Result>) => Promise<Result>}
 */
export function createAdmission(db) {
  const uploaders = [];

  return async (userId, receive) => {
    const waiting = await countWaiting(db, userId);
    refuseLongQueue(waiting + uploaders.filter((id) => id === userId).length);
    if (uploaders.length >= MAX_UPLOADS_AT_ONCE) {
      throw new ApiError(429, 'rate_limited', 'The server is receiving too many photos. Try again in a moment.');
    }
    uploaders.push(userId);
    return receive().finally(() => uploaders.splice(uploaders.indexOf(userId), 1));
  };
}
