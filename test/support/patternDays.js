import { findPatterns } from '#core/patterns/index.js';
import { repeated, writtenJournal } from './writtenJournal.js';

/** A day of three meals, with `foods` at lunch. */
export const plainDay = (...foods) => ({
  meals: { '08:00': ['oats'], '13:00': ['rice', ...foods], '19:00': ['potato'] },
});

/** The same, with a strong headache an hour after lunch. */
export const reactionAfter = (...foods) => ({ ...plainDay(...foods), bad: '14:00' });

/** `days` so many times over, with one, two or three `quiet` days after each round, so that no weekday is favoured. */
export const spread = (count, days, quiet = plainDay()) =>
  Array.from({ length: count }, (_, round) => [days, repeated(1 + (round % 3), quiet)]).flat(2);

/** A written journal whose days may also hold `symptoms: [{type, intensity, onset, ...}]`. */
export function journalWithSymptoms(days, more) {
  const written = writtenJournal(days, more);
  for (const day of written.journal.days) {
    day.symptoms = [...day.symptoms, ...(day.log.symptoms ?? [])].sort((a, b) => a.onset.localeCompare(b.onset));
  }
  return written;
}

export function patternsIn(days, more) {
  const { journal, range } = journalWithSymptoms(days, more);
  return findPatterns(journal, range);
}

export const namedIn = (days, more) => patternsIn(days, more).findings.map(({ subjects }) => subjects);

export const countsText = ({ with: had, without }) =>
  `${had.followed}/${had.total} ${without.followed}/${without.total}`;
