import { median } from '../../basics/arithmetic.js';
import { MINUTES_PER_DAY } from '../../basics/dates.js';
import { frequencies, grouped } from '../../basics/grouped.js';
import { rateReading } from '../../foods/index.js';
import { constantSymptomsIn } from '../../journal/flares.js';
import { durationText, helpedText, lengthText } from '../entries.js';
import { distinctSymptoms, worstEpisodes } from '../episodes.js';
import {
  columnsOf,
  list,
  listing,
  medicineWithAmount,
  nothing,
  ofAllDays,
  sharesAll,
  unbroken,
  withNote,
} from './paragraphs.js';

const WORST_EPISODES = 3;
const COLUMN_SHARES = { onset: 0.17, symptoms: 0.27, lastMeal: 0.35, medicine: 0.21 };
// A long meal is cut short on page one, and the wine must not be what goes.
const MEAL_ORDER = ['avoid', 'unrated', 'moderate', 'safe'];

/** "None" would be untrue of something that the user left out. */
const noneOf = (part, facts, text) => nothing(sharesAll(facts, ofAllDays(part)) ? text : '–');

function onsetCell(episode, words) {
  const clock = words.time(episode.onset);
  const time = episode.approximate ? words.t('episodes.about', { value: clock }) : clock;
  const length = lengthText(episode, words);
  return [{ lead: words.day(episode.date), text: unbroken(time), lines: 2 }, ...(length ? [nothing(length)] : [])];
}

function symptomsCell(episode, words) {
  const systems = episode.systems.map((system, index) => {
    const name = words.t(`systemInList.${system}`);
    return index === 0 ? name : words.inSentence(name);
  });
  const items = distinctSymptoms(episode).map((one) => `${words.symptomInSentence(one)}\u00a0${one.intensity}`);
  return [{ lead: `${list(systems)}:`, items, lines: 4 }];
}

/** A time that was only guessed gives a delay in whole hours. */
function delayText({ start, symptoms, lastMeal }, words) {
  const minutes = start - lastMeal.at;
  if (!lastMeal.approximate && !symptoms[0].approximate) return durationText(minutes, words);
  const hours = Math.round(minutes / 60);
  return words.t(hours > 0 ? 'episodes.about' : 'episodes.under', { value: durationText(60 * (hours || 1), words) });
}

function mealParagraph(episode, facts, words) {
  const { t } = words;
  const { verdicts, read } = facts;
  if (!episode.lastMeal) return noneOf('meals', facts, t('episodes.noMeal'));
  const { items, type, freshness } = episode.lastMeal;
  const placeInMeal = (item) => MEAL_ORDER.indexOf(rateReading(read(item), { verdicts }).rating);
  const foods = [...items].sort((a, b) => placeInMeal(a) - placeInMeal(b)).map(words.item);
  const before = t('episodes.before', { duration: delayText(episode, words) });
  const kept = freshness && freshness !== 'fresh' && words.inSentence(t(`terms:freshness.${freshness}`));
  return {
    lead: `${list([before, kept])}:`,
    items: foods.length > 0 ? foods : [t(`terms:mealType.${type}`)],
    lines: 3,
  };
}

function factorParagraphs({ factors }, words) {
  const parts = Object.entries(factors)
    .filter(([, ids]) => ids.length > 0)
    .map(([when, ids]) => words.t(`episodes.${when}`, { factors: list(ids.map(words.factor)) }));
  return parts.length > 0 ? [{ text: list(parts, '. '), quiet: true, lines: 2 }] : [];
}

function medicineCell({ doses }, facts, words) {
  const { t } = words;
  if (doses.length === 0) return [noneOf('doses', facts, t('episodes.noMedicine'))];
  function describe(dose) {
    const remarks = [!dose.time && t('episodes.noTime'), helpedText(dose, words)].map(unbroken);
    return list([medicineWithAmount(words.factor(dose.factorId), unbroken(dose.amount)), list(remarks)], ': ');
  }
  const items = frequencies(doses.map(describe)).map(([text, count]) =>
    withNote(text, count > 1 && t('times', { count })),
  );
  return [{ items, separator: '; ', lines: 4 }];
}

const lengthKind = ({ minutes, days }) =>
  minutes && minutes < MINUTES_PER_DAY ? 'withinADay' : minutes || days > 1 ? 'severalDays' : 'unknown';

function lengthsText(episodes, words) {
  const { t } = words;
  const kinds = grouped(episodes, lengthKind);
  function part(kind, lengthOf, textOf) {
    if (!kinds.has(kind)) return null;
    const counted = t(`flares.${kind}`, { flares: kinds.get(kind).length });
    if (!lengthOf) return counted;
    const lengths = kinds.get(kind).map(lengthOf);
    const [usual, longest] = [Math.round(median(lengths)), Math.max(...lengths)].map(textOf).map(unbroken);
    return withNote(counted, new Set(lengths).size === 1 ? usual : t('flares.spread', { usual, longest }));
  }
  return list([
    part(
      'severalDays',
      ({ days }) => days,
      (count) => t('days', { count }),
    ),
    part(
      'withinADay',
      ({ minutes }) => minutes,
      (minutes) => durationText(minutes, words),
    ),
    part('unknown'),
  ]);
}

function countParagraph(facts, words) {
  const { episodes } = facts;
  const { t } = words;
  const threshold = `(${t('flares.threshold')})`;
  if (episodes.length === 0) return noneOf('symptoms', facts, `${t('flares.none')} ${threshold}.`);
  const text = `${threshold}: ${lengthsText(episodes, words)}.`;
  return { lead: t('flares.count', { count: episodes.length }), text, lines: 3 };
}

function constantParagraph({ journal, range }, { t, number, symptomInSentence }) {
  const items = constantSymptomsIn(journal.days, range).map(({ days, usual, ...kind }) =>
    withNote(symptomInSentence(kind), list([t('days', { count: days }), t('flares.usual', { usual: number(usual) })])),
  );
  return listing(t('flares.constant'), items);
}

/** The count of flares, the constant symptoms, and the worst flares. @returns {import('./fit.js').Section | false} */
export function episodesSection(facts, words) {
  const rows = worstEpisodes(facts, WORST_EPISODES).map((episode) => ({
    cells: [
      onsetCell(episode, words),
      symptomsCell(episode, words),
      [mealParagraph(episode, facts, words), ...factorParagraphs(episode, words)],
      medicineCell(episode, facts, words),
    ],
  }));
  const constant = constantParagraph(facts, words);
  if (rows.length === 0 && !constant) return false;
  const paragraphs = [countParagraph(facts, words), constant].filter(Boolean);
  const columns = columnsOf('episodes', COLUMN_SHARES, words);
  return { title: words.t('flares.title'), paragraphs, columns, rows, ruled: true };
}
