import fc from 'fast-check';
import { createClock, startServer } from '../../support/server.js';
import { playStory } from './play.js';
import { stories } from './story.js';

/**
 * Plays one random story for each seed. A failure names its seed and is shrunk to a short story.
 * @returns {Promise<Record<string, number>>} How often each kind of event and fault came up.
 */
export async function checkSyncInvariants({ firstSeed, seeds, database }) {
  const server = await startServer({ database, clock: createClock('2026-03-02T08:00:00Z') });
  const tally = {};
  const property = fc.asyncProperty(fc.noBias(stories), (story) => playStory(server, story, tally));
  try {
    for (let seed = firstSeed; seed < firstSeed + seeds; seed += 1) {
      await fc.assert(property, { seed, numRuns: 1, interruptAfterTimeLimit: 120_000, markInterruptAsFailure: true });
    }
  } finally {
    await server.stop();
  }
  return tally;
}
