import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chanceOf } from './evidence.js';

function choose(n, k) {
  let ways = 1n;
  for (let step = 1; step <= k; step += 1) ways = (ways * BigInt(n - step + 1)) / BigInt(step);
  return ways;
}

function exactChance({ hits, total, otherHits, otherTotal }) {
  const allHits = hits + otherHits;
  let ways = 0n;
  for (let k = hits; k <= Math.min(total, allHits); k += 1) ways += choose(total, k) * choose(otherTotal, allHits - k);
  return Number(ways) / Number(choose(total + otherTotal, allHits));
}

test("it agrees with Fisher's test in whole-number arithmetic", () => {
  for (const [total, otherTotal] of [
    [4, 4],
    [6, 22],
    [20, 7],
    [25, 65],
  ]) {
    for (let hits = 1; hits <= total; hits += 1) {
      for (let otherHits = 0; otherHits * total < hits * otherTotal; otherHits += 1) {
        const counts = { hits, total, otherHits, otherTotal };
        assert.ok(Math.abs(chanceOf(counts) / exactChance(counts) - 1) < 1e-9, JSON.stringify(counts));
      }
    }
  }
});

test('in decades of data, something that goes with good days is no evidence for bad ones', () => {
  assert.equal(chanceOf({ hits: 10, total: 5000, otherHits: 12_000, otherTotal: 13_000 }), 1);
  assert.ok(chanceOf({ hits: 4000, total: 5000, otherHits: 100, otherTotal: 13_000 }) < 1e-100);
});
