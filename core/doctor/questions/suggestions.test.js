import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstDays, handwritten, offsets } from '../../../test/support/doctor/handwritten.js';
import { agendaOf, factsOf } from '../../../test/support/doctor/summaries.js';
import { THRESHOLDS, onDays } from '../../../test/visits/thresholds.js';
import { LANGUAGES } from '../../schema/choices.js';
import en from '../copy/en.js';
import { planQuestions } from './suggestions.js';

const RANGE = firstDays(84);

function suggestions(write, { locale = 'en', range = RANGE } = {}) {
  const journal = handwritten();
  write(journal);
  return planQuestions(factsOf(journal.records, { range }), agendaOf(journal.records), locale).suggested;
}
const find = (topic, write, options) => suggestions(write, options).find((one) => one.topic === topic);

for (const [topic, threshold, write, evidence] of THRESHOLDS) {
  test(`${topic} is raised at ${threshold} and not just under it`, () => {
    assert.equal(
      find(topic, (j) => write(j, threshold - 1)),
      undefined,
    );
    const raised = find(topic, (j) => write(j, threshold));
    (evidence instanceof RegExp ? assert.match : assert.equal)(raised?.evidence, evidence);
    for (const locale of LANGUAGES) {
      const { text, evidence: worded } = find(topic, (j) => write(j, threshold), { locale });
      assert.match(text, /\?$/);
      assert.doesNotMatch(`${text} ${worded}`, /\{\{|undefined|evidence\.|what\./);
    }
  });
}

test('every topic that has wording has a threshold above', () => {
  const tested = new Set(THRESHOLDS.map(([topic]) => topic.split(':')[0]));
  assert.deepEqual(
    Object.keys(en.ask).filter((topic) => !tested.has(topic)),
    ['gettingWorse', 'unknown'],
  );
});

test('what to do if it gets worse is always offered, and an emergency plan always comes first', () => {
  const topics = (write) => suggestions(write).map(({ topic }) => topic);
  assert.deepEqual(
    topics(() => {}),
    ['gettingWorse'],
  );
  const write = (j) => [onDays('flushing')(j, 5), onDays('headache')(j, 9), j.symptom(40, 'breathingTrouble', 1)];
  assert.deepEqual(topics(write), ['emergency', 'headache', 'flushing', 'gettingWorse']);
});

test('days count towards a threshold only within its window, wherever that lies in the range', () => {
  const headaches = (days) => find('headache', (j) => days.forEach((day) => j.symptom(day, 'headache')));
  assert.equal(headaches([40, 50, 60, 70]), undefined);
  assert.equal(
    headaches([0, 40, 50, 60, 69]).evidence,
    'I recorded a headache on 5 of 5 logged days, up to 4 within 30 days.',
  );
});

test('hives that stayed away for over two weeks are not one long spell', () => {
  assert.equal(
    find('lastingHives', (j) => [0, 14, 29, 43].forEach((day) => j.symptom(day, 'hives'))),
    undefined,
  );
});

test('fatigue on every day of two weeks is not yet four weeks of it', () => {
  assert.equal(
    find('fatigue', (j) => onDays('fatigue')(j, 14), { range: firstDays(14) }),
    undefined,
  );
});

test('an episode needs both a second system and an intensity of 4', () => {
  const twice = (second, intensity, onset) => (j) =>
    offsets(2).forEach((day) => [j.symptom(day, 'hives', intensity), j.symptom(day, second, 2, onset)]);
  assert.equal(find('severalSystems', twice('itching', 5, '15:00')), undefined);
  assert.equal(find('severalSystems', twice('nausea', 3, '15:00')), undefined);
  assert.equal(find('severalSystems', twice('nausea', 4, '17:01')), undefined);
});

test('the allergy question counts across midnight, stops at two hours and leaves a staple unnamed', () => {
  const write = (onset) => (j) => {
    offsets(10).forEach((day) => j.meal(day, '08:00', ['rice']));
    for (const day of [0, 4]) {
      j.meal(day, '23:00', ['rice', { freeText: day ? 'SATAY ' : 'Satay' }]);
      j.symptom(day + 1, 'hives', 3, onset);
    }
  };
  assert.equal(
    find('allergy', write('01:00')).evidence,
    'I recorded hives within 2 hours of eating: Satay (2 of 2 meals).',
  );
  assert.equal(find('allergy', write('01:01')), undefined);
});

test('the allergy question names a food only if a third of its meals were followed by a reaction', () => {
  const write = (meals) => (j) => {
    offsets(meals).forEach((day) => j.meal(day, '14:00', ['parsley']));
    for (const day of [0, 4]) j.symptom(day, 'hives');
  };
  assert.match(find('allergy', write(6)).evidence, /Parsley \(2 of 6 meals\)/);
  assert.match(find('allergy', write(7)).evidence, /^More than once I recorded hives within 2 hours of a meal\.$/);
});

test('one reaction is one occasion, however many meals and symptoms it has', () => {
  const write = (j) => {
    for (const time of ['13:30', '14:30']) j.meal(0, time, ['tomato']);
    for (const type of ['hives', 'vomiting']) j.symptom(0, type);
  };
  assert.equal(find('allergy', write), undefined);
});

test("the user's own painkillers count together with the built-in one, each day once", () => {
  const painkillers = (names) =>
    find('painkillers', (j) => {
      for (const name of names) j.records.Factor.push({ id: name, name, kind: 'medicine' });
      names.forEach((name, day) => j.dose(day, name));
      j.records.Factor.push({ id: 'ticked', name: 'Paracetamol 500', kind: 'yesNo' });
      j.factor(20, 'ticked', true);
      j.factor(21, 'ticked', false);
      [0, 22].forEach((day) => j.dose(day, 'painkiller'));
    });
  const names = ['Ibuprofen 400', 'NUROFEN', 'Aspirină', 'Algocalmin', 'Ibu600', 'ASS 500', 'Kopfschmerztablette'];
  assert.equal(painkillers([...names, 'Naproxen']).evidence, 'I recorded a painkiller on 10 of 11 logged days.');
  for (const other of ['Ketotifen', 'Cetirizine', 'Passionflower', 'Ibudilast', 'Diclofenac gel']) {
    assert.equal(painkillers([...names, other]), undefined, other);
  }
});
