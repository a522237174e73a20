import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { minutesOf, timeFromMinutes } from '#core/basics/dates.js';

const LAST_MINUTE = 1439;
const FIRST_ID_TIME = 0x01000000;

/** Random choices that repeat for the same seed. */
export function createDice(seed) {
  const generator = mersenne(seed);
  const random = () => uniformFloat64(generator);
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  const hex = (digits) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  let idsMade = 0;
  return {
    random,
    between,
    chance: (probability) => random() < probability,
    pick: (list) => list[between(0, list.length - 1)],
    /** A time from `earliest` to `latest` minutes after `time`, on the same day. */
    timeAfter: (time, earliest, latest) =>
      timeFromMinutes(Math.min(LAST_MINUTE, minutesOf(time) + 5 * between(earliest / 5, latest / 5))),
    /** Shaped like a UUID v7, and rising in order of making as those do. */
    uuid: () =>
      `${(FIRST_ID_TIME + idsMade++).toString(16).padStart(8, '0')}-${hex(4)}-7${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}
