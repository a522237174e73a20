import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesToAsk, changesToDrop, changesToRemoveAppointment, summaryDocument } from '#core/doctor/index.js';
import { dayAt, firstDays } from '../support/doctor/handwritten.js';
import { patientWithHeadaches, topicsOf } from './support.js';

const answersOf = (questions) => questions.map(({ answer }) => answer ?? null);
const ask = (p, text, day) => p.apply(changesToAsk(text, p.agenda(), dayAt(day)));

test('a visit shows the questions that were printed for it, also if it is entered afterwards', () => {
  for (const enteredFirst of [true, false]) {
    const p = patientWithHeadaches();
    const enter = () => p.add('Appointment', { date: dayAt(26) });
    const early = enteredFirst && enter();
    p.print({ from: dayAt(21), to: dayAt(25) });
    p.symptom(27, 'fainting');
    const { asked, printout } = p.sheetOf(early || enter());
    assert.deepEqual(topicsOf(asked), ['headache', 'gettingWorse']);
    assert.equal(asked[0].evidence, 'I recorded a headache on 4 of 4 logged days.');
    assert.deepEqual([printout.firstDay, printout.lastDay], [dayAt(21), dayAt(25)]);
  }
});

test('printing again replaces the printout, and deleting the visit deletes it', () => {
  const p = patientWithHeadaches();
  const visit = p.add('Appointment', { date: dayAt(27) });
  p.print(firstDays(26));
  p.pick('flushing');
  p.print();
  assert.deepEqual([p.records.Printout.length, topicsOf(p.at(visit))], [1, ['flushing']]);
  p.apply(changesToRemoveAppointment(visit.id, p.agenda()));
  assert.deepEqual(p.records.Printout, []);
});

test('a visit takes answers after a later one, with or without a printout', () => {
  for (const printed of [true, false]) {
    const p = patientWithHeadaches();
    const [first, second] = [25, 27].map((day) => p.add('Appointment', { date: dayAt(day) }));
    if (printed) p.print(firstDays(26));
    p.answer(first, 0, 'Drink more.');
    p.answer(first, 1, 'Not rosacea.');
    assert.deepEqual(answersOf(p.at(first)), ['Drink more.', 'Not rosacea.', null]);
    assert.deepEqual(topicsOf(p.at(second)), ['gettingWorse']);
  }
});

test('a question that was put to two doctors keeps both answers', () => {
  const p = patientWithHeadaches();
  ask(p, 'May I fly?', 20);
  const [first, second] = [25, 27].map((day) => p.add('Appointment', { date: dayAt(day) }));
  [firstDays(26), firstDays(28)].forEach(p.print);
  p.answer(second, 0, 'No.');
  p.answer(first, 0, 'Yes.');
  assert.deepEqual([first, second].map(p.at).map(answersOf), [['Yes.'], ['No.']]);
  p.answer(first, 0, '');
  assert.deepEqual(p.plan().chosen, []);
});

test('printed questions that were removed since can be answered, and do not return to the list', () => {
  const p = patientWithHeadaches();
  ask(p, 'May I fly?', 20);
  p.pick('flushing');
  const visit = p.add('Appointment', { date: dayAt(27) });
  p.print();
  p.apply(p.plan().chosen.flatMap(changesToDrop));
  p.answer(visit, 0, 'Yes.');
  assert.deepEqual([answersOf(p.at(visit)), p.plan().chosen], [['Yes.', null], []]);
});

test('a question added after a visit is not open from it, whenever its answers are typed or corrected', () => {
  const p = patientWithHeadaches();
  ['First?', 'Second?'].forEach((text) => ask(p, text, 18));
  const visit = p.add('Appointment', { date: dayAt(20) });
  ask(p, 'Later?', 21);
  p.answer(visit, 0, 'Yse.');
  p.add('Question', { text: 'From release 1.0?', position: 9 });
  p.answer(visit, 0, 'Yes.');
  const openFromVisit = p.plan().chosen.filter(({ appointmentId }) => appointmentId);
  assert.deepEqual(topicsOf(openFromVisit), ['Second?']);
});

test('once today’s visit has an answer, the summary is for the next', () => {
  const p = patientWithHeadaches();
  const today = p.add('Appointment', { date: dayAt(27), reason: 'First look' });
  const next = p.add('Appointment', { date: dayAt(50), reason: 'Follow-up' });
  const html = () => summaryDocument(p.facts(), p.agenda(), { locale: 'en' }).html;
  assert.match(html(), /First look/);
  p.print();
  p.answer(today, 0, 'Wait.');
  assert.match(html(), /Follow-up/);
  p.print();
  assert.deepEqual([p.at(today).length, topicsOf(p.at(next))], [3, ['flushing', 'gettingWorse']]);
});
