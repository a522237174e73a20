import { median } from '../../basics/arithmetic.js';
import { frequencies, grouped } from '../../basics/grouped.js';
import { phaseName } from '../../phases/index.js';
import { FULL_DAY_MEALS, FULL_WEEK_DAYS, dietFigures } from '../dietFigures.js';
import { keep, linesAtMost } from './cuts.js';
import { reactionList, trialsSection } from './dietSections.js';
import { markup } from './html.js';
import { PAGE } from './paper.js';
import { cellOf, columnsOf, list, listing, nothing, textSection, unbroken, withNote } from './paragraphs.js';
import { axisHtml } from './timeline.js';

const MOST_WEEKS_DRAWN = 26;
const RARE_SHARE = 1 / 7;
const BRISTOL_GROUPS = { hard: [1, 2], formed: [3, 4, 5], loose: [6, 7] };
const LISTS = ['staples', 'dropped', 'byPhase', 'tolerance', 'trials'];

/** @type {import('./fit.js').Cut[]} */
export const DIETITIAN_CUTS = [
  ['trials', keep(8, 'rows')],
  ...LISTS.map((name) => [name, linesAtMost(2)]),
  ['trials', keep(4, 'rows')],
  ['byPhase', keep(4, 'rows')],
  ...LISTS.map((name) => [name, linesAtMost(1)]),
];

function loggingSection({ logging }, { profile }, { t }) {
  const counts = [
    t('dietitian.logged', { ...logging, fewest: FULL_DAY_MEALS }),
    logging.unread > 0 && t('dietitian.unread', logging),
  ];
  return textSection(t('dietitian.basis'), [
    { text: list(counts, ' '), lines: 3 },
    nothing(t('dietitian.caution')),
    profile.allergies?.trim() && { lead: t('background.allergies'), text: profile.allergies, lines: 3 },
  ]);
}

function weekChart(weeks, { t, date }) {
  const most = Math.max(1, ...weeks.map(({ foods }) => foods));
  const bar = ({ foods, days }) =>
    markup`<li>${days > 0 && markup`${foods}<i class="${days < FULL_WEEK_DAYS && 'partial'}" style="height:${Math.round((70 * foods) / most)}%"></i>`}</li>`;
  const step = Math.ceil(weeks.length / 7);
  const ticks = weeks
    .map(({ from }, index) => ({ share: index / weeks.length, text: date(from, 'dayMonth') }))
    .filter((_, index) => index % step === 0);
  const html = markup`<figure><ol class="weeks">${weeks.map(bar)}</ol>${axisHtml(ticks)}
<figcaption>${t('dietitian.weeksCaption', { fewest: FULL_WEEK_DAYS })}</figcaption></figure>`;
  return { html, height: PAGE.weekChart };
}

function varietySection({ weeks, different }, words) {
  const { t, day, number } = words;
  const full = weeks.filter(({ days }) => days >= FULL_WEEK_DAYS);
  const inWeek = ({ foods, from }) => t('dietitian.inWeek', { foods, date: day(from) });
  const weekly = full.length > 1 && {
    usual: number(median(full.map(({ foods }) => foods))),
    first: inWeek(full[0]),
    last: inWeek(full.at(-1)),
  };
  const text = list([t('dietitian.inAll', { different }), weekly && t('dietitian.weekly', weekly)], ' ');
  return {
    title: t('dietitian.variety'),
    figure: weeks.length > 1 ? weekChart(weeks.slice(-MOST_WEEKS_DRAWN), words) : undefined,
    paragraphs: [{ lead: t('dietitian.different'), text, lines: 3 }],
  };
}

function groupsSection({ groups, logging }, { t }) {
  const kindOf = ({ days }) => (days === 0 ? 'absent' : days < RARE_SHARE * logging.days ? 'rare' : 'regular');
  const named = ({ group, days }) => withNote(t(`foodGroup.${group}`), days);
  const ofKind = (kind) => listing(t(`dietitian.${kind}`), groups.filter((one) => kindOf(one) === kind).map(named));
  return textSection(t('dietitian.groups'), [
    ...['absent', 'rare', 'regular'].map(ofKind),
    nothing(t('dietitian.anyAmount')),
  ]);
}

function phaseTable({ byPhase }, words) {
  const { t, food, span, language } = words;
  const rows = byPhase.map(({ phase, meals, withAvoided, foods, ...dates }, index) => ({
    rank: -index,
    cells: [
      [{ lead: phase ? phaseName(phase, language) : t('dietitian.noPhase'), text: unbroken(span(dates)), lines: 3 }],
      cellOf(t('partOf', { part: withAvoided, total: meals })),
      [{ items: foods.slice(0, 5).map(([id, count]) => withNote(food(id), count)), lines: 2 }],
    ],
  }));
  const columns = columnsOf('dietitian', { phase: 0.36, meals: 0.16, mostOften: 0.48 }, words);
  return { title: t('dietitian.avoidRated'), columns, rows, notes: [nothing(t('dietitian.byRecipe'))] };
}

function toleranceSection(facts, words) {
  const { t, food } = words;
  const withCounts = (finding) =>
    withNote(
      words.finding(finding).name,
      unbroken(t('partOf', { part: finding.with.followed, total: finding.with.total })),
    );
  const byCover = grouped(facts.patterns.tolerated, ({ takenWith }) =>
    list(takenWith.map((medicine) => t(`dietitian.takenWith.${medicine}`))),
  );
  const looksTolerated = [...byCover].map(([cover, findings]) =>
    listing(t('dietitian.looksTolerated', { cover: cover && `, ${cover}` }), findings.map(withCounts)),
  );
  const marked = (wanted) =>
    [...facts.verdicts].flatMap(([id, verdict]) => (verdict === wanted ? food(id) : [])).sort();
  return textSection(t('dietitian.tolerance'), [
    ...looksTolerated,
    ...['tolerated', 'moderate'].map((verdict) => listing(t(`dietitian.marked.${verdict}`), marked(verdict))),
    reactionList(facts, words),
  ]);
}

function stoolSection({ days }, { t, number, inSentence }) {
  const answers = (field) => days.flatMap(({ log }) => log[field] ?? []);
  const withDays = (name, count) => withNote(name, t('days', { count }));
  const transit = frequencies(answers('transit')).map(([kind, count]) =>
    withDays(inSentence(t(`terms:transit.${kind}`)), count),
  );
  const types = Object.entries(BRISTOL_GROUPS).flatMap(([group, members]) => {
    const count = answers('bristolType').filter((type) => members.includes(type)).length;
    return count > 0 ? withDays(t(`stool.${group}`), count) : [];
  });
  const counts = answers('stoolCount');
  const perDay = () => t('stool.perDay', { usual: number(median(counts)), most: Math.max(...counts) });
  const lead = (field) => `${t(`terms:measure.${field}`)}:`;
  const paragraphs = [
    listing(lead('transit'), transit),
    listing(lead('bristolType'), types),
    counts.length > 0 && { lead: lead('stoolCount'), text: withDays(perDay(), counts.length) },
  ];
  return textSection(t('stool.title'), paragraphs, t('stool.none'));
}

/** @returns {Record<string, import('./fit.js').Section | false>} */
export function dietitianSections(facts, words) {
  const { t, day, food, item } = words;
  const figures = dietFigures(facts);
  const staples = figures.staples.map((staple) => withNote(item(staple.item), staple.days));
  const dropped = figures.dropped.map(({ foodId, lastDate }) => withNote(food(foodId), day(lastDate)));
  const listSection = (name, items) =>
    textSection(
      t(`dietitian.${name}.title`),
      [listing(t(`dietitian.${name}.lead`), items, { lines: 5 })],
      t(`dietitian.${name}.none`),
    );
  return {
    logging: loggingSection(figures, facts, words),
    ...(figures.logging.days > 0 && {
      variety: varietySection(figures, words),
      staples: listSection('staples', staples),
      groups: groupsSection(figures, words),
      dropped: listSection('dropped', dropped),
      byPhase: phaseTable(figures, words),
    }),
    tolerance: toleranceSection(facts, words),
    trials: trialsSection(facts, words),
    stool: stoolSection(facts, words),
  };
}
