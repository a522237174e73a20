import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { minutesOf, timeFromMinutes } from '#core/dates.js';

const LAST_MINUTE = 1439;

/** Random choices that repeat for the same seed. */
export function createDice(seed) {
  const generator = mersenne(seed);
  const random = () => uniformFloat64(generator);
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  const hex = (digits) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    random,
    between,
    chance: (probability) => random() < probability,
    pick: (list) => list[between(0, list.length - 1)],
    /** A time from `earliest` to `latest` minutes after `time`, on the same day. */
    timeAfter: (time, earliest, latest) =>
      timeFromMinutes(Math.min(LAST_MINUTE, minutesOf(time) + 5 * between(earliest / 5, latest / 5))),
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}
