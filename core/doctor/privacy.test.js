import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt, firstDays, handwritten, offsets } from '../../test/support/doctor/handwritten.js';
import { agendaOf, factsOf, summaryHtml, wordsIn } from '../../test/support/doctor/summaries.js';
import { repeated, writtenJournal } from '../../test/support/writtenJournal.js';
import { catalogueFactor } from '../factors/index.js';
import { FOODS } from '../foods/index.js';
import { LANGUAGES } from '../schema/choices.js';
import { doctorCsv, gatherFacts, planQuestions, summaryDocument } from './index.js';
import { namesSubject } from './privateWords.js';

const range = firstDays(84);

/** Each private subject, in every place that can hold it, and strong enough to stand out. */
function revealingJournal() {
  const j = handwritten({ name: 'Zelda', birthDate: '1971-02-03', allergies: 'Latex' });
  j.records.Factor.push({ id: 'pub', name: 'Beer garden', kind: 'yesNo' }, { id: 'pms', name: 'PMS', kind: 'yesNo' });
  for (const day of offsets(84)) {
    const [drinks, bleeds] = [day % 7 === 5, day % 28 < 3];
    j.log(day, { menstruating: bleeds, cycleDay: day === 9 ? 10 : null });
    j.meal(day, '13:00', drinks ? ['red-wine', 'salami', { freeText: 'Țuică' }] : ['rice'], { note: 'Quarrel' });
    j.factor(day, 'alcohol', drinks);
    j.factor(day, 'pub', drinks);
    j.factor(day, 'pms', bleeds);
    j.factor(day, 'coffee', true, { note: day % 2 ? 'Against the hangover' : 'Quarrel on my period' });
    if (drinks || bleeds) j.symptom(day, 'hives', 5, '14:00');
  }
  j.meal(3, '20:00', ['red-wine'], { type: 'snack' });
  j.symptom(1, 'other', 5, '14:00', { label: 'Period cramps' });
  j.add('Tolerance', { foodId: 'red-wine', verdict: 'reaction' });
  const test = j.add('Reintroduction', {
    foodId: 'red-wine',
    startDate: dayAt(5),
    status: 'completed',
    verdict: 'reaction',
  });
  j.add('ReintroCheck', { reintroductionId: test.id, dayIndex: 0, ate: true, note: 'Quarrel' });
  j.add('Appointment', { date: range.to, reason: 'Wine and my cycle' });
  const questions = [
    { topic: 'cycle' },
    { topic: 'factor:alcohol', text: 'Is my Friday habit to blame?' },
    { topic: 'factor:pub' },
    { topic: 'food:red-wine' },
    { topic: 'food:text:tuica' },
    { text: 'May I have a beer?' },
    { text: 'Why are my periods so heavy?' },
    { topic: 'allergy' },
  ];
  questions.forEach((question, position) => j.add('Question', { ...question, position }));
  return j.records;
}

const TRACES = {
  name: /Zelda|1971/,
  cycle: /cycle|period|menstr|zyklus|ciclu|PMS/i,
  alcohol: /alcohol|alkohol|alcool|wine|wein|vin roșu|beer|hangover|țuică|tuica|Friday habit/i,
  notes: /Quarrel|hangover/,
};

function exported(records, include, locale) {
  const options = { range, include };
  return [summaryHtml(records, { ...options, locale, dayByDay: true }), doctorCsv(factsOf(records, options), locale)];
}

for (const [name, trace] of Object.entries(TRACES)) {
  test(`the ${name} switch leaves no trace in the PDF or the CSV, in any language`, () => {
    const records = revealingJournal();
    for (const locale of LANGUAGES) {
      const [html, csv] = exported(records, {}, locale);
      assert.match(html, trace);
      if (name !== 'name') assert.match(csv, trace);
      for (const text of exported(records, { [name]: false }, locale)) assert.equal(text.match(trace)?.[0], undefined);
    }
  });
}

test('a food always eaten with a hidden drink is not blamed alone', () => {
  const named = (include) =>
    factsOf(revealingJournal(), { range, include }).patterns.findings.flatMap(({ subjects }) => subjects);
  assert.ok(named({}).includes('salami'));
  assert.ok(!named({ alcohol: false }).includes('salami'));
  const html = summaryHtml(revealingJournal(), { range, include: { alcohol: false } });
  assert.doesNotMatch(wordsIn(html), /within 2 hours of eating: Salami/);
});

test('the allergy question names the same foods with a drink hidden, or none', () => {
  function evidence(write, include) {
    const j = handwritten();
    offsets(6).forEach((day) => write(j, day, day < 2));
    [0, 1].forEach((day) => j.symptom(day, 'hives', 3, '20:30'));
    const { suggested } = planQuestions(factsOf(j.records, { range, include }), agendaOf(j.records), 'en');
    return suggested.find(({ topic }) => topic === 'allergy').evidence;
  }
  const wineAfterDinner = (j, day, reacts) => [
    j.meal(day, '19:00', ['rice']),
    reacts && j.meal(day, '20:00', ['wine']),
  ];
  assert.match(evidence(wineAfterDinner, {}), /eating: Wine \(2 of 2 meals\)\.$/);
  assert.equal(
    evidence(wineAfterDinner, { alcohol: false }),
    'More than once I recorded hives within 2 hours of a meal.',
  );

  const wineEveryDay = (j, day, reacts) => j.meal(day, '19:00', reacts ? ['wine', 'peanut'] : ['wine']);
  assert.match(evidence(wineEveryDay, { alcohol: false }), /eating: Peanuts? \(2 of 2 meals\)\.$/i);
});

test('with everything off, symptoms and allergies stay and the left-out questions are counted', () => {
  const records = revealingJournal();
  const facts = factsOf(records, { range, include: { name: false, cycle: false, alcohol: false, notes: false } });
  const { html, withheldQuestions } = summaryDocument(facts, agendaOf(records), { locale: 'en' });
  assert.equal(withheldQuestions, 7);
  assert.match(wordsIn(html), /Allergies: Latex .* 21 with symptoms/);
  assert.doesNotMatch(doctorCsv(facts, 'en'), /Snack/);
});

test('a food that a hidden factor has cleared stays cleared, with no hint of why', () => {
  const day = (alcohol, food) => ({ meals: { '13:00': [food] }, factors: { alcohol }, bad: alcohol && '15:00' });
  const quiet = day(false, 'rice');
  const days = [
    ...repeated(10, day(true, 'salami'), quiet),
    ...repeated(4, day(true, 'rice'), quiet, day(false, 'salami'), quiet),
  ];
  const written = writtenJournal(days, { Factor: [catalogueFactor('alcohol')] });
  const patternsIf = (alcohol) =>
    gatherFacts(written.journal, { range: written.range, today: written.range.to, include: { alcohol } }).patterns;
  assert.deepEqual(
    patternsIf(true).findings.map(({ subjects }) => subjects),
    [['alcohol']],
  );
  const { findings, byChance, hidesFinding } = patternsIf(false);
  assert.deepEqual([findings, byChance, hidesFinding], [[], [], true]);
});

test('private words are found in any case and compound, and not inside other words', () => {
  for (const text of ['2 WINES', 'Weißwein', 'Hefeweizenbier', 'un pahar cu vin roșu', 'gin & tonic']) {
    assert.ok(namesSubject(text, ['alcohol']), text);
  }
  for (const text of ['ginger', 'Schweinefleisch', 'vinete', 'kale', 'rump steak', 'Weintrauben', 'drumstick']) {
    assert.ok(!namesSubject(text, ['alcohol']), text);
  }
});

test("a note is caught by the food list's own names for drinks, and by everyday words for a period", () => {
  const drinks = FOODS.filter(({ category }) => category === 'alcohol').flatMap(({ names }) => Object.values(names));
  const missed = [...drinks.flat(), '2beers', 'Biergarten'].filter((name) => !namesSubject(name, ['alcohol']));
  assert.deepEqual(missed, []);
  for (const text of ['G&T', 'Malbec', 'Hugo', 'sake', 'a glass of rosé'])
    assert.ok(namesSubject(text, ['alcohol']), text);
  for (const text of ['my pulse rose', 'my port was flushed', 'Umflături ale buzelor', 'for long periods after meals'])
    assert.ok(!namesSubject(text, ['alcohol', 'cycle']), text);
  const periodPain = ['Regelkrämpfe', 'Regelbeschwerden', 'Mittelschmerz', 'dysmenorrhoea', 'dismenoree'];
  for (const text of ['habe meine Tage', 'Tag 2 der Regel', 'Schmierblutung', 'some spotting', ...periodPain]) {
    assert.ok(namesSubject(text, ['cycle']), text);
  }
  assert.ok(!namesSubject('seit zwei Tagen regelmäßig, alle drei Tage', ['cycle']));
});
