import { factorName } from '../factors/catalogue.js';
import { nameOfFood } from '../meals/ownFoods.js';
import { earlierRegimenText, regimenText } from '../medicines/wording.js';
import { dateText } from '../wording/format.js';
import { createTranslator } from '../wording/translator.js';
import { FEWEST_LOGGED_DAYS, MEASURES_COMPARED } from './beforeAndSince.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { phaseName } from './names.js';

const translatorFor = createTranslator({ en, de, ro });

/**
 * The words for phases, turns and comparisons, the same on screens, in answers and on paper. Nothing is escaped.
 * @param {{factors: object[], ownFoods?: object[]}} journal
 * @param {string} [today] Dates in its year are written without the year.
 */
export function phaseWording({ factors, ownFoods }, locale, today) {
  const t = translatorFor(locale);
  const date = (day) => dateText(day, locale, day.slice(0, 4) === today?.slice(0, 4) ? 'dayMonth' : 'medium');
  const span = ({ from, to }) => (from === to ? date(from) : `${date(from)} – ${date(to)}`);

  function turn({ phase, type, factorId, regimen, before, source }) {
    if (phase) return t(`phase.${type}`, { name: phaseName(phase, locale) });
    const factor = factors.find(({ id }) => id === factorId);
    const text = t(`medicine.${type}`, {
      name: factorName(factor, t),
      regimen: regimen && regimenText(regimen, locale),
      before: regimen && before && earlierRegimenText(before, regimen, locale),
    });
    return source === 'doses' ? t('medicine.asRecorded', { text }) : text;
  }

  const datedTurn = (one) => `${date(one.date)}: ${turn(one)}`;
  const datedTest = (test) => `${date(test.date)}: ${t('tested', { food: nameOfFood(test.foodId, locale, ownFoods) })}`;

  const outOf = (measure, { logged }) => t(measure.endsWith('Days') ? 'outOf' : 'inDays', { count: logged });

  const rows = ({ before, since, tooLittle }) =>
    (tooLittle ? [] : MEASURES_COMPARED).map((measure) => {
      const count = (counts) => `${counts[measure]} ${outOf(measure, counts)}`;
      const row = { measure, label: t(`measure.${measure}`), before: count(before), since: count(since) };
      return { ...row, sentence: t('row', row) };
    });

  function shortfall({ tooLittle, days, before, since }) {
    if (!tooLittle) return null;
    const values = { count: days, before: before.logged, since: since.logged, fewest: FEWEST_LOGGED_DAYS };
    return t(days < FEWEST_LOGGED_DAYS ? 'tooShort' : 'tooFewLogged', values);
  }

  function unevenness({ tooLittle, unevenlyLogged, before, since }) {
    if (tooLittle || !unevenlyLogged) return null;
    return t('uneven', { before: before.logged - before.unanswered, since: since.logged - since.unanswered });
  }

  const others = ({ otherTurns, tests }) =>
    [...otherTurns, ...tests.map(({ startDate, foodId }) => ({ date: startDate, foodId }))]
      .sort((a, b) => a.date.localeCompare(b.date))
      .map((other) => (other.foodId ? datedTest(other) : datedTurn(other)));
  const spans = ({ days, before, since }) => t('spans', { count: days, before: span(before), since: span(since) });

  function sentences(comparison) {
    const opening = `${datedTurn(comparison.turn)}.`;
    if (comparison.tooLittle) return [opening, shortfall(comparison)];
    const alsoChanged = others(comparison);
    return [
      opening,
      spans(comparison),
      ...rows(comparison).map(({ sentence }) => sentence),
      alsoChanged.length > 0 && `${t('alsoChanged')}: ${alsoChanged.join('; ')}.`,
      unevenness(comparison),
      t('caution'),
    ].filter(Boolean);
  }

  const labels = Object.fromEntries(['before', 'since', 'alsoChanged', 'caution'].map((key) => [key, t(key)]));
  return { labels, date, span, turn, datedTurn, spans, outOf, rows, shortfall, unevenness, others, sentences };
}
