import { daysBetween } from '../../dates.js';
import { durationText, helpedText } from '../entries.js';
import { distinctSymptoms, worstEpisodes } from '../episodes.js';
import { emergencySigns, hasRescueDose, medicineFigures, systemFigures } from '../figures.js';
import { findingsWhere } from '../questions/patternTopics.js';
import { TOP_QUESTIONS } from '../questions/suggestions.js';
import { calendarFigure } from './calendar.js';

const WORST_EPISODES = 3;
export const PATTERNS_ON_PAGE_ONE = 3;

const list = (parts, separator = ', ') => parts.filter(Boolean).join(separator);
const unbroken = (text) => text?.replaceAll(' ', '\u00a0');
const nothing = (text) => ({ text, quiet: true, lines: 2 });

/** A section of the paragraphs that there are, or one line saying that there are none. */
function textSection(title, candidates, whenEmpty) {
  const paragraphs = candidates.filter(Boolean);
  return { title, paragraphs: paragraphs.length > 0 ? paragraphs : [nothing(whenEmpty)] };
}

function background({ profile, privacy }, appointment, { t, date }) {
  const conditions = list((profile.conditions ?? []).map((key) => t([`condition.${key}`, `terms:condition.${key}`])));
  const since = profile.symptomsSince && t('background.since', { date: date(profile.symptomsSince, 'monthYear') });
  const reason = privacy.text(appointment?.reason);
  return textSection(t('background.title'), [
    reason && { lead: t('background.reason'), text: reason, lines: 2 },
    {
      lead: t('background.conditions'),
      text: list([conditions || t('notGiven'), since], '; '),
      lines: 2,
      essential: true,
    },
    { lead: t('background.allergies'), text: profile.allergies?.trim() || t('notGiven'), lines: 2, essential: true },
  ]);
}

export const questionParagraphs = (questions, first) =>
  questions.flatMap(({ text, evidence }, index) => [
    { number: first + index, lead: text, lines: 2, essential: true },
    ...(evidence ? [{ aside: true, text: evidence, lines: 2 }] : []),
  ]);

function emergencies({ days }, { t, date, symptom }) {
  const paragraphs = emergencySigns(days).map((sign) => ({
    lead: `${symptom(sign)}, ${t('days', { count: sign.dates.length })}:`,
    items: sign.dates.map((day) => date(day)),
  }));
  return paragraphs.length > 0 && { title: t('emergency.title'), urgent: true, paragraphs };
}

function systems({ days }, { t, number, symptomInSentence }) {
  const title = t('systems.title');
  if (days.every((day) => day.symptoms.length === 0)) return textSection(title, [], t('systems.none'));
  const shares = { system: 0.21, days: 0.075, usual: 0.075, worst: 0.09, symptoms: 0.55 };
  const figure = (value) => [{ text: value === null ? '–' : number(value) }];
  const withDays = ({ example, worstByDate }) => `${symptomInSentence(example)}\u00a0(${worstByDate.size})`;
  return {
    title,
    columns: Object.entries(shares).map(([key, share]) => ({
      label: t(`systems.${key}`),
      share,
      numeric: share <= 0.1,
    })),
    rows: systemFigures(days).map(({ system, symptoms, ...spread }) => [
      [{ lead: t(`system.${system}`) }],
      ...[spread.days, spread.usual, spread.worst].map(figure),
      [{ items: symptoms.map(withDays), lines: 2 }],
    ]),
  };
}

function episodeRow({ lastMeal, factorValues, doses, ...episode }, words) {
  const { t } = words;
  const symptoms = distinctSymptoms(episode).map((one) => `${words.symptomInSentence(one)}\u00a0${one.intensity}`);
  const dose = (one) =>
    list([list([words.factor(one.factorId), unbroken(one.amount)], ' '), unbroken(helpedText(one, words) || '')], ': ');
  const meal = lastMeal && {
    lead: t('episodes.before', { duration: durationText(episode.start - lastMeal.at, words) }),
    items: lastMeal.items.length > 0 ? lastMeal.items.map(words.item) : [t(`terms:mealType.${lastMeal.type}`)],
    lines: 3,
  };
  const factors = list(factorValues.map(({ factorId }) => words.factor(factorId)));
  const systemNames = episode.systems.map((system, index) => {
    const name = t(`systemInList.${system}`);
    return index === 0 ? name : words.inSentence(name);
  });
  return [
    [{ lead: words.date(episode.date) }, { text: episode.onset }],
    [{ lead: `${list(systemNames)}:`, items: symptoms, lines: 3, essential: true }],
    [
      meal || nothing(t('episodes.noMeal')),
      ...(factors ? [{ text: t('episodes.factors', { factors }), quiet: true, lines: 2 }] : []),
    ],
    [
      doses.length > 0
        ? { items: doses.map(dose), separator: '; ', lines: 3, essential: true }
        : nothing(t('episodes.noMedicine')),
    ],
  ];
}

function episodes(facts, words) {
  const shares = { onset: 0.16, symptoms: 0.29, lastMeal: 0.36, medicine: 0.19 };
  const rows = worstEpisodes(facts.episodes, facts.daysByDate, WORST_EPISODES).map((one) => episodeRow(one, words));
  const columns = Object.entries(shares).map(([key, share]) => ({ label: words.t(`episodes.${key}`), share }));
  return rows.length > 0 && { title: words.t('episodes.title'), columns, rows };
}

function medicines({ days }, { t, factor }) {
  const describe = ({ factorId, amount, dates, rated, helped }) => {
    const counts = [t('days', { count: dates.size }), rated > 0 && t('medicines.helped', { helped, rated })];
    return `${list([factor(factorId), amount], ' ')} (${list(counts)})`;
  };
  const [regular, rescue] = [false, true].map((kind) => medicineFigures(days, { rescue: kind }).map(describe));
  const rescueDays = days.filter(hasRescueDose).length;
  const paragraphs = [
    regular.length > 0 && { lead: t('medicines.regular'), items: regular, separator: '; ', lines: 2, essential: true },
    rescue.length > 0 && {
      lead: t('medicines.rescue', { count: rescueDays }),
      items: rescue,
      separator: '; ',
      lines: 2,
    },
  ];
  return textSection(t('medicines.title'), paragraphs, t('medicines.none'));
}

function diet({ profile: { dietSince }, today, reactionFoodIds, reintroductions }, words) {
  const { t, date, food } = words;
  const result = ({ foodId, verdict, startDate }) =>
    `${food(foodId)}: ${words.inSentence(t(`terms:verdict.${verdict}`))} (${date(startDate)})`;
  const results = reintroductions.filter(({ status, verdict }) => status === 'completed' && verdict).reverse();
  const dietDays = dietSince ? Math.max(0, daysBetween(dietSince, today)) : 0;
  const length = dietDays < 14 ? t('days', { count: dietDays }) : t('weeks', { count: Math.floor(dietDays / 7) });
  const count = reactionFoodIds.length;
  const paragraphs = [
    dietSince && { lead: t('diet.restricted'), text: t('diet.since', { date: date(dietSince), length }) },
    count > 0 && { lead: t('diet.reactions', { count }), items: reactionFoodIds.map(food).sort(), lines: 2 },
    results.length > 0 && { lead: t('diet.reintroductions'), items: results.map(result), separator: '; ', lines: 2 },
  ];
  return textSection(t('diet.title'), paragraphs, t('diet.none'));
}

export function findingParagraph(finding, words) {
  const { title, counts } = words.finding(finding);
  return { lead: `${title}.`, text: counts, lines: 2, essential: true };
}

/** Page one's sections at their full length. @returns {import('./fit.js').Section[]} */
export function pageOneSections(facts, { appointment, questions }, words) {
  const { t } = words;
  const findings = findingsWhere(facts, true).slice(0, PATTERNS_ON_PAGE_ONE);
  return [
    background(facts, appointment, words),
    textSection(t('questions.title'), questionParagraphs(questions.slice(0, TOP_QUESTIONS), 1), t('questions.none')),
    { title: t('calendar.title'), figure: calendarFigure(facts, words) },
    emergencies(facts, words),
    systems(facts, words),
    episodes(facts, words),
    medicines(facts, words),
    diet(facts, words),
    textSection(
      t('patterns.title'),
      findings.map((finding) => findingParagraph(finding, words)),
      t('patterns.none'),
    ),
  ].filter(Boolean);
}
