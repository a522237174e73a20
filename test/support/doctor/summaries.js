import { assembleJournal } from '#core/journal/days.js';
import { gatherFacts, summaryDocument } from '#core/doctor/index.js';

export const agendaOf = ({ Question = [], Appointment = [] }) => ({ questions: Question, appointments: Appointment });

/** The facts of records by table, for a range that ends today unless `today` is given. */
export const factsOf = (records, { range, today = range.to, include }) =>
  gatherFacts(assembleJournal(records), { range, today, include });

export const summaryHtml = (records, { locale = 'en', dayByDay, ...options }) =>
  summaryDocument(factsOf(records, options), agendaOf(records), { locale, dayByDay }).html;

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
