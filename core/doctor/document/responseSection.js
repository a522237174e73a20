import { FEWEST_LOGGED_DAYS, MEASURES_COMPARED, beforeAndSince, phaseName, phaseWording } from '../../phases/index.js';
import { grouped } from '../grouped.js';
import { isInRange } from '../range.js';
import { keep } from './cuts.js';
import { cellOf, columnsOf, list } from './paragraphs.js';

const CHANGES_ON_PAGE_ONE = 4;
const SHARES = { change: 0.39, logged: 0.125, symptomDays: 0.145, badDays: 0.1, flares: 0.095, rescueDoses: 0.145 };

/** The range's changes of treatment. One that was made before any day was logged has nothing to be compared with. */
export const changesIn = ({ journal, range }, turns) =>
  beforeAndSince(journal, range.to, turns).filter(
    ({ turn, before }) => isInRange(turn.date, range) && before.logged > 0,
  );

/** Changes of one day that are compared over the same days share a row. */
function rowOf(together, { t, day, factor, language }) {
  const [{ turn, before, since, tooLittle, unevenlyLogged, otherTurns, tests }] = together;
  const turns = together.map((comparison) => comparison.turn);
  const named = ({ phase, factorId, type }) =>
    t(`response.turn.${type}`, { name: phase ? phaseName(phase, language) : factor(factorId) });
  const isMixed = tests.length > 0 || otherTurns.some((other) => !turns.includes(other));
  const marks = tooLittle ? '' : list([isMixed && '*', unevenlyLogged && '†'], '');
  const pair = (measure) => `${before[measure]}\u00a0→\u00a0${since[measure]}`;
  return {
    marks: tooLittle ? '–' : marks,
    cells: [
      [{ lead: day(turn.date) + marks, items: turns.map(named), lines: 3 }],
      cellOf(pair('logged')),
      ...MEASURES_COMPARED.map((measure) => cellOf(tooLittle ? '–' : pair(measure), 2)),
    ],
  };
}

/** Page one's table of the latest changes, those that can be compared first. @returns {import('./fit.js').Section | false} */
export function responseSection(changes, words) {
  const { t } = words;
  const rows = [...grouped(changes, ({ turn, days }) => `${turn.date}/${days}`).values()].map(
    (together, index, all) => ({
      ...rowOf(together, words),
      rank: (together[0].tooLittle ? all.length : 0) - index,
    }),
  );
  const columns = columnsOf('response', SHARES, words, ['logged', ...MEASURES_COMPARED]);
  const section = keep(CHANGES_ON_PAGE_ONE, 'rows')({ title: t('response.title'), columns, rows });
  const meanings = Object.entries({ '*': 'mixed', '†': 'uneven', '–': 'tooLittle' })
    .filter(([mark]) => section.rows.some(({ marks }) => marks.includes(mark)))
    .map(([mark, key]) => `${mark}\u00a0${t(`response.${key}`, { fewest: FEWEST_LOGGED_DAYS })}`);
  const notes = [{ text: list([t('response.key'), ...meanings], ' '), quiet: true, lines: 3 }];
  return rows.length > 0 && { ...section, notes };
}

/** Every change in full: the dates compared, and what else changed in them. */
export function responseDetails(changes, { journal, range }, { t, language }) {
  const wording = phaseWording(journal, language, range.to);
  const { caution } = wording.labels;
  const paragraphs = changes.map((comparison) => {
    const [lead, ...rest] = wording.sentences(comparison).filter((sentence) => sentence !== caution);
    return { lead, text: rest.join(' ') };
  });
  return changes.length > 0 && { title: t('response.title'), paragraphs, notes: [{ text: caution, quiet: true }] };
}
