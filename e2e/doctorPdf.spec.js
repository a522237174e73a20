import { expect, test } from '@playwright/test';
import { shiftDate } from '#core/basics/dates.js';
import { LANGUAGES } from '#core/schema/choices.js';
import { crowdedJournal } from '../test/support/doctor/crowdedJournal.js';
import { firstDays, handwritten } from '../test/support/doctor/handwritten.js';
import { pagesOf } from '../test/support/doctor/printing.js';
import { printToPdf, summaryHtml } from '../test/support/doctor/summaries.js';
import { generateJournal } from '../test/support/generateJournal.js';

const TODAY = '2026-09-30';
const lastDays = (count) => ({ from: shiftDate(TODAY, 1 - count), to: TODAY });

const WORDS = {
  en: {
    end: 'This is not a diagnosis.',
    next: 'Details',
    systems: ['Skin', 'Gut', 'Airway', 'Circulation', 'Head and general'],
  },
  de: {
    end: 'Dies ist keine Diagnose.',
    next: 'Einzelheiten',
    systems: ['Haut', 'Magen-Darm', 'Atemwege', 'Kreislauf', 'Kopf, allgemein'],
  },
  ro: {
    end: 'Acesta nu este un diagnostic.',
    next: 'Detalii',
    systems: ['Piele', 'Digestiv', 'Respirator', 'Circulator', 'Cap și general'],
  },
};
const COUNT_LABELS = {
  en: (n) =>
    `${n[0]} with symptoms, ${n[1]} of them bad ${n[2]} confirmed symptom-free ${n[3]} logged without an answer ${n[4]} not logged`,
  de: (n) =>
    `${n[0]} mit Symptomen, davon ${n[1]} schlecht ${n[2]} bestätigt symptomfrei ${n[3]} erfasst, ohne Angabe ${n[4]} nicht erfasst`,
  ro: (n) =>
    `${n[0]} cu simptome (proaste: ${n[1]}) ${n[2]} confirmate fără simptome ${n[3]} notate, fără răspuns ${n[4]} nenotate`,
};
const SYSTEMS = [
  /flushing|itching|hives/,
  /bloating|diarrhoea|nausea|vomiting|abdominalPain/,
  /congestion|breathingTrouble|throatSwelling/,
  /palpitations|dizziness|fainting/,
  /headache|fatigue|brainFog|other/,
];

const unspaced = (text) => text.replaceAll(' ', '');

const printedPages = async (page, html) => pagesOf(await printToPdf(page, html));

function expectPageOneToStandAlone([first, second], locale) {
  expect(first.size).toEqual([210, 297]);
  expect(first.text).toContain(WORDS[locale].end);
  if (second) expect(second.text).toContain(WORDS[locale].next);
}

// Counted from the raw rows, with none of the app's own counting.
function countRows({ DayLog, Symptom, Dose }, dayCount) {
  const dates = (rows) => new Set(rows.map((row) => row.dayLogId));
  const ill = dates(Symptom);
  const free = DayLog.filter(({ date, noSymptoms }) => noSymptoms && !ill.has(date)).length;
  const bad = dates(Symptom.filter(({ intensity }) => intensity >= 4)).size;
  const systems = SYSTEMS.map((types) => {
    const rows = Symptom.filter(({ type }) => types.test(type));
    const worstOn = (date) => Math.max(...rows.filter((row) => row.dayLogId === date).map((row) => row.intensity));
    const worst = [...dates(rows)].map(worstOn).sort();
    const median = (worst[(worst.length - 1) >> 1] + worst[worst.length >> 1]) / 2;
    return worst.length > 0 ? [worst.length, median, worst.at(-1)] : [0, '–', '–'];
  });
  return {
    days: [ill.size, bad, free, DayLog.length - ill.size - free, dayCount - DayLog.length],
    systems,
    rescueDays: dates(Dose.filter(({ rescue }) => rescue)).size,
  };
}

const JOURNALS = { 'an empty': 0, 'a 2-week': 14, 'a 6-month': 183, 'a 5-year': 1826 };

for (const [name, days] of Object.entries(JOURNALS)) {
  test(`${name} journal prints with the right figures on one first page, in every language`, async ({ page }) => {
    const records = days
      ? generateJournal({ days, endDate: TODAY, trigger: 'tomato', seed: 11 })
      : handwritten().records;
    const counted = countRows(records, days || 14);
    for (const locale of LANGUAGES) {
      const pages = await printedPages(page, summaryHtml(records, { range: lastDays(days || 14), locale }));
      expectPageOneToStandAlone(pages, locale);
      expect(pages.length > 1).toBe(days > 0);
      const { text } = pages[0];
      expect(unspaced(text)).toContain(unspaced(COUNT_LABELS[locale](counted.days)));
      if (days === 0) continue;
      counted.systems.forEach((figures, index) =>
        expect(text.replace(/(\d),5/g, '$1.5')).toContain([WORDS[locale].systems[index], ...figures].join(' ')),
      );
      expect(text).toMatch(new RegExp(`(doses? on|Bedarfsdosen an|nevoie în) ${counted.rescueDays} `));
    }
  });
}

const FILLERS = {
  'long names': 'Wolfeschlegelsteinhausen Maximiliane ',
  'the widest letter': 'W',
  'narrow letters': 'tr ',
  'line breaks': 'ii\n',
};

for (const [name, filler] of Object.entries(FILLERS)) {
  test(`page one holds five crowded years written with ${name}, and what it cuts follows in full`, async ({ page }) => {
    const records = crowdedJournal(TODAY, filler);
    for (const locale of LANGUAGES) {
      const html = summaryHtml(records, { range: lastDays(1826), locale, dietitian: true });
      for (const ending of ['allergy', 'diagnosis', 'reason', 'question 1', 'question 4'])
        expect(html).toContain(`last ${ending}`);
      // The later pages run to hundreds here, and cannot move page one.
      const pageOne = html.replace('</style>', '.later section { display: none; }</style>');
      const pages = await printedPages(page, pageOne);
      expectPageOneToStandAlone(pages, locale);
      expect(pages, 'page one, the heading of the details, and the dietitian’s page').toHaveLength(3);
      // A device without any of the page's fonts falls back to one such as these.
      const inWiderFont = pageOne.replace('</style>', 'body, h1 { font-family: Verdana, "DejaVu Sans"; }</style>');
      expectPageOneToStandAlone(await printedPages(page, inWiderFont), locale);
    }
  });
}

test('the day-by-day journal repeats its header on every page and misses no day', async ({ page }) => {
  const records = generateJournal({ days: 28, endDate: TODAY });
  const pages = await printedPages(page, summaryHtml(records, { range: lastDays(28), dayByDay: true }));
  const journal = pages.slice(pages.findIndex(({ text }) => text.includes('Day by day')));
  expect(journal.length).toBeGreaterThan(2);
  for (const { text } of journal) expect(text).toContain('Date Time Entry Details');
  const headings = journal.flatMap(({ text }) => text.match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ Sept? 2026/g));
  expect(headings).toHaveLength(records.DayLog.length);
});

test('accents, formulas and markup in notes print as they were written', async ({ page }) => {
  const notes = ['Käse, brânză, 50 µg', '=1+1', '- itchy', '<b>x</b>'];
  const journal = handwritten();
  notes.forEach((note, day) => journal.meal(day, '02:00', ['rice'], { note }));
  const pages = await printedPages(page, summaryHtml(journal.records, { range: firstDays(14), dayByDay: true }));
  // A PDF reader may give the micro sign as the Greek letter that shares its glyph.
  const text = pages.at(-1).text.normalize('NFKC');
  notes.forEach((note, day) =>
    expect(text).toContain(`${day + 2} Mar 2026 02:00 Lunch Rice ${note.normalize('NFKC')}`),
  );
});
