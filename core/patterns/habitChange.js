/** Luck alone takes the running total this many standard deviations from its course about once in 100 times. */
const CLEAR_CHANGE = 1.6;

/**
 * People drop a food when they are at their worst, and often get better anyway. So where a thing clearly became rarer or
 * more frequent, the times before and since may differ for any reason. Symptoms play no part in finding that moment.
 * @param {number[]} indexes The occasions to look at, in time order.
 * @param {Float64Array} amounts
 * @returns {import('./occasions.js').Circumstance[]} None if the habit did not change.
 */
export function habitChange(indexes, amounts) {
  let total = 0;
  for (const index of indexes) total += amounts[index];
  const usual = total / indexes.length;
  let ahead = 0;
  let furthest = 0;
  let changeAt = 0;
  for (const index of indexes) {
    ahead += amounts[index] - usual;
    if (Math.abs(ahead) <= furthest) continue;
    furthest = Math.abs(ahead);
    changeAt = index + 1;
  }
  if (!(furthest > CLEAR_CHANGE * Math.sqrt(total * (1 - usual)))) return [];
  return [{ levels: new Int32Array(amounts.length).fill(1, changeAt), firmness: 0.2 }];
}
