import { journalEntries } from '../entries.js';
import { factorFigures } from '../figures.js';
import { TOP_QUESTIONS } from '../questions/suggestions.js';
import { rangeLength } from '../range.js';
import { chartSections } from './charts.js';
import { markup } from './html.js';
import { PATTERNS_ON_PAGE_ONE, findingParagraph, questionParagraphs } from './pageOne.js';

function factorTable({ days, factors, range }, { t, factor }) {
  const rows = factorFigures(days, factors).map(({ factor: { id }, yes, no }) =>
    [factor(id), yes, no, rangeLength(range) - yes - no].map((value) => [{ text: String(value) }]),
  );
  const columns = [
    { label: t('kind.factor'), share: 0.4 },
    ...['yes', 'no', 'notRecorded'].map((key) => ({ label: t(`terms:${key}`), share: 0.2, numeric: true })),
  ];
  return rows.length > 0 && { title: t('factors.title'), columns, rows };
}

/** @returns {import('./fit.js').Section[]} */
export function detailSections(facts, questions, words) {
  const { t } = words;
  const findings = (some) => some.map((finding) => findingParagraph(finding, words));
  const byChance = findings(facts.patterns.byChance);
  const listed = (title, paragraphs) => paragraphs.length > 0 && { title, paragraphs };
  return [
    listed(t('questions.further'), questionParagraphs(questions.slice(TOP_QUESTIONS), TOP_QUESTIONS + 1)),
    listed(t('patterns.further'), findings(facts.patterns.findings.slice(PATTERNS_ON_PAGE_ONE))),
    ...chartSections(facts, words),
    factorTable(facts, words),
    byChance.length > 0 && listed(t('patterns.byChance'), [{ text: t('patterns.caution'), quiet: true }, ...byChance]),
  ].filter(Boolean);
}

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

export function dayByDayHtml(facts, words) {
  const byDate = new Map();
  for (const entry of journalEntries(facts, words)) {
    (byDate.get(entry.date) ?? byDate.set(entry.date, []).get(entry.date)).push(entry);
  }
  if (byDate.size === 0) return null;
  const heading = (column) => markup`<th scope="col" class="${column}">${words.t(`column.${column}`)}</th>`;
  return markup`<table class="journal"><thead><tr>${['date', 'time', 'name', 'details'].map(heading)}</tr></thead>
${[...byDate].map(([date, entries]) => dayHtml(date, entries, words))}</table>`;
}
