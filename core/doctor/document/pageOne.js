import { daysBetween } from '../../basics/dates.js';
import { tallyOf } from '../../reintroductions/index.js';
import { dosesTaken, emergencySigns, hasRescueDose, medicineFigures, systemFigures } from '../figures.js';
import { TOP_QUESTIONS } from '../questions/suggestions.js';
import { calendarFigure } from './calendar.js';
import { episodesSection } from './episodesSection.js';
import { list, medicineWithAmount, nothing } from './paragraphs.js';

export const PATTERNS_ON_PAGE_ONE = 3;
// A regular medicine that is missing for this long may have been stopped, and must not read as current.
const LOGGED_DAYS_WITHOUT_A_DOSE = 7;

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

function medicines(facts, { t, date, factor }) {
  const { days } = facts;
  const recentFrom = days.at(-LOGGED_DAYS_WITHOUT_A_DOSE)?.date;
  const describe = ({ factorId, amount, varied, days: count, doses, lastDate, rated, helped }, isRegular) => {
    const counts = [
      t('days', { count }),
      doses > count && t('medicines.doses', { count: doses }),
      isRegular && lastDate < recentFrom && t('medicines.lastLogged', { date: date(lastDate) }),
      varied && t('medicines.latest', { amount }),
      rated > 0 && t('medicines.helped', { helped, rated }),
    ];
    return `${medicineWithAmount(factor(factorId), !varied && amount)} (${list(counts)})`;
  };
  const taken = dosesTaken(facts);
  const [regular, rescue, unsaid] = [false, true, null].map((kind) =>
    medicineFigures(taken, { rescue: kind }).map((figures) => describe(figures, kind === false)),
  );
  const rescueDays = days.filter(hasRescueDose).length;
  const paragraphs = [
    regular.length > 0 && { lead: t('medicines.regular'), items: regular, separator: '; ', lines: 2, essential: true },
    rescue.length > 0 && {
      lead: t('medicines.rescue', { count: rescueDays }),
      items: rescue,
      separator: '; ',
      lines: 2,
    },
    unsaid.length > 0 && { lead: t('medicines.unsaid'), items: unsaid, separator: '; ' },
  ];
  return textSection(t('medicines.title'), paragraphs, t('medicines.none'));
}

// The app offers to stop after a strong reaction, so the trials that matter most often have no verdict.
function trialResult(trial, { t, date, food, inSentence }) {
  const { daysEaten, worstReaction } = tallyOf(trial);
  if (!trial.verdict && daysEaten === 0) return [];
  const outcome = trial.verdict
    ? inSentence(t(`terms:verdict.${trial.verdict}`))
    : t('diet.noVerdict', { worstReaction });
  return [`${food(trial.foodId)}: ${outcome} (${date(trial.startDate)})`];
}

function diet({ profile: { dietSince }, today, reactionFoodIds, reintroductions }, words) {
  const { t, date, food } = words;
  const results = reintroductions.flatMap((trial) => trialResult(trial, words)).reverse();
  const dietDays = dietSince ? Math.max(0, daysBetween(dietSince, today)) : 0;
  const length = dietDays < 14 ? t('days', { count: dietDays }) : t('weeks', { count: Math.floor(dietDays / 7) });
  const count = reactionFoodIds.length;
  const paragraphs = [
    dietSince && { lead: t('diet.restricted'), text: t('diet.since', { date: date(dietSince), length }) },
    count > 0 && { lead: t('diet.reactions', { count }), items: reactionFoodIds.map(food).sort(), lines: 2 },
    results.length > 0 && { lead: t('diet.reintroductions'), items: results, separator: '; ', lines: 2 },
  ];
  return textSection(t('diet.title'), paragraphs, t('diet.none'));
}

export function findingParagraph(finding, words) {
  const { title, counts } = words.finding(finding);
  return { lead: `${title}.`, text: counts, lines: 2, essential: true };
}

/** Whether histamine itself goes with the reactions is a doctor's first question, so "no link so far" is printed too. */
function patterns({ findings, load }, words) {
  const { t } = words;
  const standing = findings.slice(0, PATTERNS_ON_PAGE_ONE).map((finding) => findingParagraph(finding, words));
  const section = textSection(t('patterns.title'), standing, t('patterns.none'));
  if (load?.verdict !== 'noLink') return section;
  return { ...section, paragraphs: [...section.paragraphs, { text: words.finding(load).sentence }] };
}

/** Page one's sections at their full length. @returns {import('./fit.js').Section[]} */
export function pageOneSections(facts, { appointment, questions }, words) {
  const { t } = words;
  return [
    background(facts, appointment, words),
    textSection(t('questions.title'), questionParagraphs(questions.slice(0, TOP_QUESTIONS), 1), t('questions.none')),
    { title: t('calendar.title'), figure: calendarFigure(facts, words) },
    emergencies(facts, words),
    systems(facts, words),
    episodesSection(facts, words),
    medicines(facts, words),
    diet(facts, words),
    patterns(facts.patterns, words),
  ].filter(Boolean);
}
