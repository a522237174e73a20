import assert from 'node:assert/strict';
import { assembleJournal } from '#core/journal/days.js';
import { gatherFacts, summaryDocument } from '#core/doctor/index.js';
import { firstDays, handwritten } from './handwritten.js';

export const agendaOf = ({ Question = [], Appointment = [] }) => ({ questions: Question, appointments: Appointment });

/** The facts of records by table, for a range that ends today unless `today` is given. */
export const factsOf = (records, { range, today = range.to, include }) =>
  gatherFacts(assembleJournal(records), { range, today, include });

export const summaryHtml = (records, { locale = 'en', dayByDay, dietitian, ...options }) =>
  summaryDocument(factsOf(records, options), agendaOf(records), { locale, dayByDay, dietitian }).html;

/** The page as Chromium prints it. @param {import('@playwright/test').Page} page */
export async function printToPdf(page, html) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** The words of a page's body, with single spaces. Entities stay as they are. */
export const wordsIn = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

/** The summary of the first 14 days of what `write` puts into a `handwritten` journal. */
export function htmlOf(write, options) {
  const journal = handwritten();
  write(journal);
  return summaryHtml(journal.records, { range: firstDays(14), ...options });
}
export const pageOneOf = (html) => wordsIn(html.split('<div class="page later">')[0]);
export const pageOne = (write, options) => pageOneOf(htmlOf(write, options));
export const includes = (text, part) => assert.ok(text.includes(part), `"${part}" is not in: ${text}`);

/** The sections with a title in the order of the document, each as its `text`, `paragraphs` and table `rows`. */
export function sectionsIn(html, title) {
  const textOf = (part) => wordsIn(`<body>${part}`).replaceAll('&lt;', '<').trim();
  const parts = (source, tag) => source.match(new RegExp(`<${tag}[ >].*?</${tag}>`, 'gs')) ?? [];
  return parts(html, 'section')
    .filter((section) => section.includes(`<h2>${title}</h2>`))
    .map((section) => ({
      text: textOf(section.slice(section.indexOf('<div class="content">'))),
      paragraphs: parts(section, 'p').map(textOf),
      rows: parts(section, 'tr')
        .slice(1)
        .map((row) => parts(row, 'td').map(textOf)),
    }));
}
