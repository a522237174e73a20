import { foldText } from '../../language/typedInput.js';
import { durationText } from '../entries.js';
import { cellOf, columnsOf, list } from './paragraphs.js';

const SHARES = { date: 0.14, name: 0.21, value: 0.165, range: 0.135, taken: 0.35 };

function takenText({ duringEpisode, minutesAfterOnset }, words) {
  if (!duringEpisode) return duringEpisode === false ? words.t('tests.outside') : '';
  if (minutesAfterOnset == null) return words.t('tests.during');
  return words.t('tests.afterOnset', { duration: durationText(minutesAfterOnset, words) });
}

/**
 * Which results stay where not all fit. A value from an episode and one from a quiet day mislead without each other,
 * so such pairs come first, then each other test's latest, then older values.
 */
function ranksOf(results) {
  const kindOf = ({ name }, during) => `${foldText(name)}/${Boolean(during)}`;
  const latest = new Map(results.map((result, index) => [kindOf(result, result.duringEpisode), index]));
  return results.map((result, index) => {
    const [during, outside] = [true, false].map((kind) => latest.get(kindOf(result, kind)) ?? -1);
    if (index !== during && index !== outside) return 3 * results.length - index;
    if (during >= 0 && outside >= 0) return -during;
    return (during >= 0 ? 1 : 2) * results.length - index;
  });
}

/** Results exactly as they were typed, in date order. @returns {import('./fit.js').Section | false} */
export function testsSection({ journal: { testResults } }, words) {
  const ranks = ranksOf(testResults);
  const rows = testResults.map((result, index) => ({
    rank: ranks[index],
    pair: ranks[index] <= 0 && foldText(result.name),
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
