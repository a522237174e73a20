import { treatmentTurns } from '../../phases/index.js';
import { nextVisit } from '../appointments.js';
import { planQuestions, questionsToPrint } from '../questions/suggestions.js';
import { rangeLength } from '../range.js';
import { wordsFor } from '../words.js';
import { dayByDayHtml } from './dayByDay.js';
import { countedDetails, flowingHtml, furtherQuestions, symptomNotes } from './details.js';
import { trialsSection } from './dietSections.js';
import { DIETITIAN_CUTS, dietitianSections } from './dietitianPage.js';
import { fitPage } from './fit.js';
import { markup, trusted } from './html.js';
import { lineStarts } from './measure.js';
import { PAGE_ONE_CUTS, pageOneSections } from './pageOne.js';
import { PAGE } from './paper.js';
import { forQuickReading } from './quickReading.js';
import { changesIn, responseDetails } from './responseSection.js';
import { sectionHtml } from './section.js';
import { styleSheet } from './styles.js';
import { timelineOf } from './timeline.js';

// The room beside the title, at the size of the name.
const NAME_EMS = 22;

const isLongName = (name) => Boolean(name) && lineStarts(name, NAME_EMS, name.length, 2).length > 1;
const rangeText = ({ from, to }, { date }) => `${date(from)} – ${date(to)}`;

function letterhead({ profile: { name, birthDate }, range }, appointment, words) {
  const { t, date } = words;
  const visit = appointment && t('page.visit', { date: date(appointment.date) });
  const details = [birthDate && t('page.born', { date: date(birthDate) }), visit].filter(Boolean).join(' · ');
  return markup`<header><div><h1>${t('page.title')}</h1>
<p>${rangeText(range, words)} · ${t('days', { count: rangeLength(range) })}</p></div>
<div class="person ${isLongName(name) && 'long'}"><p><b>${name}</b></p><p>${details}</p></div></header>`;
}

function footer({ today, range, patterns }, { t, date }) {
  const bars = t(timelineOf(range).byWeek ? 'calendar.byWeek' : 'calendar.byDay');
  return markup`<footer>${t('page.footer', { date: date(today), bars, level: patterns.reactionLevel })}</footer>`;
}

const heading = (title) => markup`<header><h2 class="heading">${title}</h2></header>`;
const laterPage = (title, content) => markup`<div class="page later">${heading(title)}${content}</div>`;

function fittedPage(name, { points, sections }, { top, bottom, more }) {
  const drawn = Object.values(sections).map((section) => markup`<hr>${sectionHtml(section, { more })}`);
  return markup`<div class="page fitted ${name}" style="font-size:${points}pt">${top}${drawn}<hr>${bottom}</div>`;
}

function dietitianPage(facts, words) {
  const fitted = fitPage(dietitianSections(facts, words), DIETITIAN_CUTS, PAGE.height - PAGE.heading);
  return fittedPage('dietitian', fitted, { top: heading(words.t('dietitian.title')) });
}

/**
 * The printable summary. Page one stands alone; whatever it had to cut short follows in full.
 * @param {import('../facts.js').Facts} facts
 * @param {import('../questions/list.js').Agenda} agenda
 * @param {{locale: string, dayByDay?: boolean, dietitian?: boolean}} options
 * @returns {{html: string, withheldQuestions: number}}
 */
export function summaryDocument(facts, agenda, { locale, dayByDay = false, dietitian = false }) {
  const words = wordsFor(locale, facts.factors, facts);
  const { t } = words;
  const plan = planQuestions(facts, agenda, locale);
  const questions = questionsToPrint(plan);
  const appointment = nextVisit(agenda, facts.today);

  const turns = treatmentTurns(facts.journal, facts.range.to, facts.courses);
  const changes = changesIn(facts, turns);
  const whole = pageOneSections(facts, { appointment, questions, withheld: plan.withheld, turns, changes }, words);
  const top = isLongName(facts.profile.name) ? PAGE.letterheadWithLongName : PAGE.letterhead;
  const fitted = fitPage(forQuickReading(whole), PAGE_ONE_CUTS, PAGE.height - top - PAGE.footer);
  const frame = { top: letterhead(facts, appointment, words), bottom: footer(facts, words), more: t('page.continued') };

  // The changes of treatment always follow, in more words than page one has for them.
  const cutShort = Object.keys(whole).filter((name) => name !== 'response' && fitted.sections[name]?.shortened);
  const details = [
    ...cutShort.map((name) => whole[name]),
    furtherQuestions(questions, words),
    responseDetails(changes, facts, words),
    trialsSection(facts, words),
    !dayByDay && symptomNotes(facts, words),
    ...countedDetails(facts, words),
  ].filter(Boolean);
  const journal = dayByDay && dayByDayHtml(facts, words);
  const runningTitle = [t('page.title'), facts.profile.name, rangeText(facts.range, words)].filter(Boolean).join(' · ');

  const page = markup`<!doctype html><html lang="${words.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${t('page.title')}</title><style>${trusted(styleSheet(runningTitle))}</style></head><body><main aria-label="${t('page.title')}">
${fittedPage('first', fitted, frame)}
${details.length > 0 && laterPage(t('page.details'), flowingHtml(details))}
${dietitian && dietitianPage(facts, words)}
${journal && laterPage(t('page.dayByDay'), journal)}
</main></body></html>`;
  return { html: page.source, withheldQuestions: plan.withheld };
}

/** Without an extension, and never with the user's name, since file names show in lists and previews. */
export const exportName = ({ from, to }, locale) => `${wordsFor(locale, []).t('page.fileName')}-${from}-${to}`;
