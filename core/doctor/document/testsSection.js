import { byField } from '../../journal/days.js';
import { foldText } from '../../language/typedInput.js';
import { durationText } from '../entries.js';
import { cellOf, columnsOf, list } from './paragraphs.js';

const SHARES = { date: 0.14, name: 0.22, value: 0.17, range: 0.15, taken: 0.32 };

function takenText({ duringEpisode, minutesAfterOnset }, words) {
  if (!duringEpisode) return duringEpisode === false ? words.t('tests.outside') : '';
  if (minutesAfterOnset == null) return words.t('tests.during');
  return words.t('tests.afterOnset', { duration: durationText(minutesAfterOnset, words) });
}

/**
 * Results exactly as they were typed, in date order. A value from a flare means little without one from a quiet day,
 * so where not all fit, each test keeps its latest of both kinds.
 * @returns {import('./fit.js').Section | false}
 */
export function testsSection({ journal }, words) {
  const results = [...journal.testResults].sort(byField('date'));
  const kinds = results.map(({ name, duringEpisode }) => `${foldText(name ?? '')}/${Boolean(duringEpisode)}`);
  const rows = results.map((result, index) => ({
    rank: (kinds.lastIndexOf(kinds[index]) > index ? results.length : 0) - index,
    cells: [
      cellOf(words.date(result.date), 2),
      [{ lead: result.name, lines: 3 }],
      cellOf(list([result.value, result.unit], ' '), 3),
      cellOf(result.range, 3),
      cellOf(takenText(result, words), 2),
    ],
  }));
  return rows.length > 0 && { title: words.t('tests.title'), columns: columnsOf('tests', SHARES, words), rows };
}
