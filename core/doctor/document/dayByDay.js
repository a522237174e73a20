import { grouped } from '../../basics/grouped.js';
import { slotTally } from '../../medicines/index.js';
import { isAvoidRated } from '../dietFigures.js';
import { journalEntries } from '../entries.js';
import { plannedDoses } from '../medicineFigures.js';
import { markup } from './html.js';
import { list } from './paragraphs.js';

const AVOID_MARK = '▲';

function entryText({ kind, value, unit, details }, { number, term }) {
  const amount = value != null && number(value) + (unit ? term(`unitShort.${unit}`) : '');
  // A factor's amount already says yes or no.
  return [amount, !(amount && kind === 'factor') && details].filter(Boolean).join('; ');
}

const noteHtml = ({ note }) => note && markup` <q>${note}</q>`;

// What holds for the whole day shares one row, which keeps a day to a few lines.
function dayHtml(date, entries, words) {
  const absent = entries.filter(({ onlyNo }) => onlyNo).map(({ name }) => name);
  const untimed = entries.filter(({ time, onlyNo }) => !time && !onlyNo);
  if (absent.length > 0) untimed.push({ name: words.term('terms:no'), details: absent.join(', ') });
  const inline = (entry, index) =>
    markup`${index > 0 && ' · '}${[entry.name, entryText(entry, words)].filter(Boolean).join(': ')}${noteHtml(entry)}`;
  const row = (entry) =>
    markup`<tr class="${entry.kind}"><td></td><td>${words.time(entry.time)}</td><td>${entry.name}</td><td>${entryText(entry, words)}${noteHtml(entry)}</td></tr>`;
  const heading = `${words.date(date, 'weekday')} ${words.date(date)}`;
  return markup`<tbody><tr><th scope="rowgroup">${heading}</th><td colspan="3" class="quiet">${untimed.map(inline)}</td></tr>${entries.filter(({ time }) => time).map(row)}</tbody>`;
}

/** One line for a day's planned doses, which names those that were not recorded unless that is all of them. */
function planEntry(slots, { t, term, factor, time }) {
  const { taken: part, planned: total, notRecorded } = slotTally(slots);
  const open = slots.filter(({ state }) => !state).map((slot) => `${factor(slot.factorId)} (${time(slot.time)})`);
  const missing = notRecorded > 0 && notRecorded < total && t('entry.notRecorded', { doses: list(open) });
  return { name: term('entry.plannedDoses'), details: list([t('partOf', { part, total }), missing], '; ') };
}

export function dayByDayHtml(facts, words) {
  const itemWithAmount = (item) =>
    list([isAvoidRated(facts.read(item)) && AVOID_MARK, words.itemWithAmount(item)], '\u00a0');
  const slots = plannedDoses(facts);
  const byDate = (some) => grouped(some, ({ date }) => date);
  const slotsByDate = byDate(slots);
  const days = [...byDate(journalEntries(facts, { ...words, itemWithAmount }, slots))].map(([date, entries]) => {
    const plan = slotsByDate.has(date) ? [planEntry(slotsByDate.get(date), words)] : [];
    return dayHtml(date, [...entries.filter(({ asPlanned }) => !asPlanned), ...plan], words);
  });
  if (days.length === 0) return null;
  const key = [
    `${AVOID_MARK} ${words.t('entry.avoidKey')}`,
    words.t('dietitian.byRecipe'),
    slots.length > 0 && words.t('entry.planKey'),
  ];
  const heading = (column) => markup`<th scope="col" class="${column}">${words.t(`column.${column}`)}</th>`;
  return markup`<p class="quiet legend">${list(key, ' ')}</p>
<table class="journal"><thead><tr>${['date', 'time', 'name', 'details'].map(heading)}</tr></thead>${days}</table>`;
}
