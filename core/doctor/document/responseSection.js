import { grouped } from '../../basics/grouped.js';
import { FEWEST_LOGGED_DAYS, MEASURES_COMPARED, beforeAndSince, phaseName, phaseWording } from '../../phases/index.js';
import { isInRange } from '../range.js';
import { keep } from './cuts.js';
import { cellOf, columnsOf, list } from './paragraphs.js';

const CHANGES_ON_PAGE_ONE = 4;
const SHARES = { change: 0.375, logged: 0.125, symptomDays: 0.145, badDays: 0.105, flares: 0.105, rescueDoses: 0.145 };

/** The range's changes of treatment. One that was made before any day was logged has nothing to be compared with. */
export const changesIn = ({ journal, range }, turns) =>
  beforeAndSince(journal, range.to, turns).filter(
    ({ turn, before }) => isInRange(turn.date, range) && before.logged > 0,
  );

/** Changes of one day that are compared over the same days share a row. */
const inRows = (changes) => [...grouped(changes, ({ turn, days }) => `${turn.date}/${days}`).values()];
const othersThan = (together) => together[0].otherTurns.filter((other) => !together.some(({ turn }) => turn === other));

function countCells({ before, since, tooLittle }) {
  const pair = (measure) => `${before[measure]}\u00a0→\u00a0${since[measure]}`;
  return [cellOf(pair('logged')), ...MEASURES_COMPARED.map((measure) => cellOf(tooLittle ? '–' : pair(measure), 2))];
}

const tableOf = (rows, words) => ({
  title: words.t('response.title'),
  columns: columnsOf('response', SHARES, words, ['logged', ...MEASURES_COMPARED]),
  rows,
});

function briefRow(together, { t, day, factor, language }) {
  const [{ turn, tooLittle, unevenlyLogged, tests }] = together;
  const named = ({ turn: { phase, factorId, type } }) =>
    t(`response.turn.${type}`, { name: phase ? phaseName(phase, language) : factor(factorId) });
  const isMixed = tests.length + othersThan(together).length > 0;
  const marks = tooLittle ? '' : list([isMixed && '*', unevenlyLogged && '†'], '');
  return {
    marks: tooLittle ? '–' : marks,
    cells: [[{ lead: day(turn.date) + marks, items: together.map(named), lines: 3 }], ...countCells(together[0])],
  };
}

/**
 * Page one's table. Where not all changes fit, it keeps those that can be compared, starts before stops, and the latest.
 * @returns {import('./fit.js').Section | false}
 */
export function responseSection(changes, words) {
  const { t } = words;
  const rows = inRows(changes).map((together, index, { length }) => {
    const place = together[0].tooLittle ? 2 : Number(together.every(({ turn }) => turn.type === 'stop'));
    return { ...briefRow(together, words), rank: place * length - index };
  });
  const section = keep(CHANGES_ON_PAGE_ONE, 'rows')(tableOf(rows, words));
  const meanings = Object.entries({ '*': 'mixed', '†': 'uneven', '–': 'tooLittle' })
    .filter(([mark]) => section.rows.some(({ marks }) => marks.includes(mark)))
    .map(([mark, key]) => `${mark}\u00a0${t(`response.${key}`, { fewest: FEWEST_LOGGED_DAYS })}`);
  const notes = [{ text: list([t('response.key'), ...meanings], ' '), quiet: true, lines: 3 }];
  return rows.length > 0 && { ...section, notes };
}

/** Every change in full: the dates compared, and what else changed in them. */
export function responseDetails(changes, { journal, range }, words) {
  const wording = phaseWording(journal, words.language, range.to);
  const { alsoChanged, caution } = wording.labels;
  const rows = inRows(changes).map((together) => {
    const [first] = together;
    const others = first.tooLittle ? [] : wording.others({ ...first, otherTurns: othersThan(together) });
    const remarks = [
      wording.shortfall(first) ?? wording.spans(first),
      others.length > 0 && `${alsoChanged}: ${others.join('; ')}.`,
      wording.unevenness(first),
    ];
    return {
      cells: [together.map(({ turn }) => ({ lead: wording.datedTurn(turn) })), ...countCells(first)],
      remark: { text: list(remarks, ' '), quiet: true },
    };
  });
  return rows.length > 0 && { ...tableOf(rows, words), ruled: true, notes: [{ text: caution }] };
}
