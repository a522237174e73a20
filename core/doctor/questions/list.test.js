import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt } from '../../../test/support/doctor/handwritten.js';
import { patientWithHeadaches as person, topicsOf as topics } from '../../../test/visits/support.js';
import {
  changesToAsk,
  changesToDismiss,
  changesToDrop,
  changesToPick,
  changesToReorder,
  changesToReword,
} from './list.js';
import { questionsToPrint } from './suggestions.js';
import { changesToRemoveAppointment } from './visits.js';

test('the summary asks the first suggestions until the user chooses', () => {
  const p = person();
  assert.deepEqual(topics(questionsToPrint(p.plan())), ['headache', 'flushing', 'gettingWorse']);
  p.pick('flushing');
  assert.deepEqual(topics(questionsToPrint(p.plan())), ['flushing']);
  assert.deepEqual(topics(p.plan().suggested), ['headache', 'gettingWorse']);
});

test('two devices that pick one suggestion write the same row', () => {
  const [phone, tablet] = [person(), person()];
  tablet.apply(changesToAsk('Mine?', tablet.agenda()));
  assert.equal(changesToPick('headache', phone.agenda())[0].rowId, changesToPick('headache', tablet.agenda())[0].rowId);
});

test('a suggestion follows the language until it is reworded, and keeps its evidence', () => {
  const p = person();
  p.pick('headache');
  p.apply(changesToReword(p.plan().chosen[0], p.plan().chosen[0].text));
  assert.match(p.plan('de').chosen[0].text, /^Ich habe häufig Kopfschmerzen/);
  p.apply(changesToReword(p.plan().chosen[0], 'Is it migraine?'));
  const [{ text, evidence }] = p.plan('de').chosen;
  assert.deepEqual([text, evidence], ['Is it migraine?', 'Ich habe an 5 von 5 erfassten Tagen Kopfschmerzen notiert.']);
});

test('a removed or dismissed suggestion can be picked again', () => {
  const p = person();
  p.pick('headache');
  const drop = changesToDrop(p.plan().chosen[0]);
  assert.ok(drop.every((change) => !change.remove));
  p.apply([...drop, ...changesToDismiss('headache', p.agenda())]);
  assert.deepEqual([p.plan().chosen, topics(p.plan().dismissed)], [[], ['headache']]);
  assert.deepEqual(topics(p.plan().suggested), ['flushing', 'gettingWorse']);
  p.pick('headache');
  assert.deepEqual([topics(p.plan().chosen), p.plan().dismissed], [['headache'], []]);
});

test('a dismissed emergency plan is suggested again after a new emergency sign', () => {
  const p = person();
  p.symptom(3, 'fainting');
  p.apply(changesToDismiss(p.plan().suggested[0].occasion, p.agenda()));
  assert.deepEqual(topics(p.plan().dismissed), ['emergency']);
  p.symptom(26, 'throatSwelling');
  assert.deepEqual([p.plan().suggested[0].topic, p.plan().dismissed], ['emergency', []]);
});

test('reordering works when two devices gave their questions one position', () => {
  const p = person();
  for (const text of ['A', 'B', 'C']) p.add('Question', { text, position: 1 });
  p.apply(changesToReorder(p.plan().chosen[2].id, -1, p.agenda()));
  assert.deepEqual(topics(p.plan().chosen), ['A', 'C', 'B']);
  assert.deepEqual(changesToReorder(p.plan().chosen[0].id, -1, p.agenda()), []);
});

test('an answered question stays with its appointment, and the others carry over', () => {
  const p = person();
  ['headache', 'flushing'].forEach(p.pick);
  const visit = p.add('Appointment', { date: dayAt(25) });
  p.answer(visit, 0, ' Keep a note of triggers. ');
  assert.deepEqual(topics(p.plan().chosen), ['flushing']);

  const next = p.add('Appointment', { date: dayAt(27) });
  assert.deepEqual(
    p.at(visit).map(({ answer }) => answer),
    ['Keep a note of triggers.', undefined],
  );
  assert.deepEqual(topics(p.at(next)), ['flushing']);
  assert.deepEqual(p.at({ id: 'ahead', date: dayAt(40) }), []);

  p.answer(visit, 0, '  ');
  assert.deepEqual(topics(p.plan().chosen), ['headache', 'flushing']);
});

test('a suggestion that was printed without being picked can be answered, and the blank ones carry over', () => {
  const p = person();
  const visit = p.add('Appointment', { date: dayAt(27) });
  p.answer(visit, 1, 'Rosacea was ruled out.');
  assert.deepEqual(topics(p.at(visit)), ['flushing', 'headache', 'gettingWorse']);
  assert.deepEqual(topics(p.plan().chosen), ['headache', 'gettingWorse']);
});

test('what to do if it gets worse is offered for every visit', () => {
  const p = person();
  p.pick('gettingWorse');
  p.answer(p.add('Appointment', { date: dayAt(10) }), 0, 'Come back in two weeks.');
  assert.equal(p.plan().suggested.at(-1).topic, 'gettingWorse');
});

test('an answered topic returns only on later evidence, as a new question', () => {
  const p = person();
  p.pick('headache');
  p.answer(p.add('Appointment', { date: dayAt(10) }), 0, 'Wait and see.');
  assert.ok(!topics(p.plan().suggested).includes('headache'));
  assert.ok(topics(p.plan('en', { from: dayAt(10), to: dayAt(27) }).suggested).includes('headache'));
  p.pick('headache');
  assert.deepEqual(
    p.records.Question.map(({ answer }) => answer),
    ['Wait and see.', undefined],
  );
});

test('a new emergency sign raises the emergency plan again after its answer', () => {
  const p = person();
  p.symptom(5, 'fainting');
  p.answer(p.add('Appointment', { date: dayAt(10) }), 0, 'Lie down.');
  assert.ok(!topics(p.plan().suggested).includes('emergency'));
  p.symptom(26, 'throatSwelling');
  assert.equal(p.plan().suggested[0].topic, 'emergency');
});

test('deleting an appointment takes its answers and keeps the open questions', () => {
  const p = person();
  for (const text of ['Answered?', 'Open?']) p.apply(changesToAsk(text, p.agenda()));
  const visit = p.add('Appointment', { date: dayAt(27) });
  p.answer(visit, 0, 'Yes.');
  p.apply(changesToRemoveAppointment(visit.id, p.agenda()));
  assert.deepEqual(topics(p.records.Question), ['Open?']);
  assert.deepEqual(topics(p.plan().chosen), ['Open?']);
});
