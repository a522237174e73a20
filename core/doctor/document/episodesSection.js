import { rateReading } from '../../foods/index.js';
import { durationText, helpedText } from '../entries.js';
import { distinctSymptoms, worstEpisodes } from '../episodes.js';
import { list, medicineWithAmount, nothing } from './paragraphs.js';

const WORST_EPISODES = 3;
const COLUMN_SHARES = { onset: 0.16, symptoms: 0.29, lastMeal: 0.36, medicine: 0.19 };
// A long meal is cut short on page one, and the wine must not be what goes.
const MEAL_ORDER = ['avoid', 'unrated', 'moderate', 'safe'];

const unbroken = (text) => text && text.replaceAll(' ', '\u00a0');

function onsetCell({ date, onset, symptoms }, words) {
  const clock = words.time(onset);
  const time = symptoms[0].approximate ? words.t('episodes.about', { value: clock }) : clock;
  return [{ lead: words.date(date) }, { text: time }];
}

function symptomsCell(episode, words) {
  const systems = episode.systems.map((system, index) => {
    const name = words.t(`systemInList.${system}`);
    return index === 0 ? name : words.inSentence(name);
  });
  const items = distinctSymptoms(episode).map((one) => `${words.symptomInSentence(one)}\u00a0${one.intensity}`);
  return [{ lead: `${list(systems)}:`, items, lines: 3, essential: true }];
}

/** A time that was only guessed gives a delay in whole hours. */
function delayText({ start, symptoms, lastMeal }, words) {
  const minutes = start - lastMeal.at;
  if (!lastMeal.approximate && !symptoms[0].approximate) return durationText(minutes, words);
  const hours = Math.max(1, Math.round(minutes / 60));
  return words.t('episodes.about', { value: durationText(60 * hours, words) });
}

function mealParagraph(episode, { verdicts, read }, words) {
  const { t } = words;
  if (!episode.lastMeal) return nothing(t('episodes.noMeal'));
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

function medicineCell({ doses }, words) {
  if (doses.length === 0) return [nothing(words.t('episodes.noMedicine'))];
  const describe = (dose) =>
    list(
      [medicineWithAmount(words.factor(dose.factorId), unbroken(dose.amount)), unbroken(helpedText(dose, words))],
      ': ',
    );
  return [{ items: doses.map(describe), separator: '; ', lines: 3, essential: true }];
}

/** @returns {import('./fit.js').Section | false} */
export function episodesSection(facts, words) {
  const rows = worstEpisodes(facts, WORST_EPISODES).map((episode) => [
    onsetCell(episode, words),
    symptomsCell(episode, words),
    [mealParagraph(episode, facts, words), ...factorParagraphs(episode, words)],
    medicineCell(episode, words),
  ]);
  const columns = Object.entries(COLUMN_SHARES).map(([key, share]) => ({ label: words.t(`episodes.${key}`), share }));
  return rows.length > 0 && { title: words.t('episodes.title'), columns, rows };
}
