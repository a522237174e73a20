import { nextAppointment } from '../appointments.js';
import { planQuestions, questionsToPrint } from '../questions/suggestions.js';
import { rangeLength } from '../range.js';
import { wordsFor } from '../words.js';
import { fitPageOne } from './fit.js';
import { markup, trusted } from './html.js';
import { dayByDayHtml, detailSections } from './laterPages.js';
import { lineStarts } from './measure.js';
import { pageOneSections } from './pageOne.js';
import { PAGE } from './paper.js';
import { sectionHtml } from './section.js';
import { styleSheet } from './styles.js';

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

const laterPage = (title, content) =>
  markup`<div class="page later"><header><h2 class="heading">${title}</h2></header>${content}</div>`;

/**
 * The printable summary. Page one stands alone; whatever it had to cut short follows in full.
 * @param {import('../facts.js').Facts} facts
 * @param {import('../questions/list.js').Agenda} agenda
 * @param {{locale: string, dayByDay?: boolean}} options
 * @returns {{html: string, withheldQuestions: number}}
 */
export function summaryDocument(facts, agenda, { locale, dayByDay = false }) {
  const words = wordsFor(locale, facts.factors, facts);
  const { t } = words;
  const plan = planQuestions(facts, agenda, locale);
  const questions = questionsToPrint(plan);
  const appointment = nextAppointment(agenda.appointments, facts.today);

  const whole = pageOneSections(facts, { appointment, questions }, words);
  const { points, sections } = fitPageOne(
    whole,
    isLongName(facts.profile.name) ? PAGE.letterheadWithLongName : PAGE.letterhead,
  );
  const details = [
    ...whole.filter((_, index) => sections[index].shortened),
    ...detailSections(facts, questions, words),
  ];
  const journal = dayByDay && dayByDayHtml(facts, words);
  const draw = (some) => some.map((section) => sectionHtml(section, words));
  const runningTitle = [t('page.title'), facts.profile.name, rangeText(facts.range, words)].filter(Boolean).join(' · ');

  const page = markup`<!doctype html><html lang="${words.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${t('page.title')}</title><style>${trusted(styleSheet(runningTitle))}</style></head><body><main aria-label="${t('page.title')}">
<div class="page first" style="font-size:${points}pt">${letterhead(facts, appointment, words)}${draw(sections).map((section) => markup`<hr>${section}`)}
<hr><footer>${t('page.footer', { date: words.date(facts.today) })}</footer></div>
${details.length > 0 && laterPage(t('page.details'), draw(details))}
${journal && laterPage(t('page.dayByDay'), journal)}
</main></body></html>`;
  return { html: page.source, withheldQuestions: plan.withheld };
}

/** Without an extension, and never with the user's name, since file names show in lists and previews. */
export const exportName = ({ from, to }, locale) => `${wordsFor(locale, []).t('page.fileName')}-${from}-${to}`;
