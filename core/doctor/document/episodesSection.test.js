import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstDays, offsets } from '../../../test/support/doctor/handwritten.js';
import { htmlOf, includes, pageOne, wordsIn } from '../../../test/support/doctor/summaries.js';

test('an episode runs across midnight, with the meal and factors before it and the medicine after', () => {
  const text = pageOne((j) => {
    j.meal(0, '19:00', ['rice']);
    j.meal(0, '22:15', ['salami', 'tomato']);
    j.meal(0, '23:45', ['bread']);
    j.factor(0, 'heat', true);
    j.factor(0, 'exercise', false);
    j.factor(0, 'coffee', true, { time: '23:50' });
    j.symptom(0, 'flushing', 3, '23:30');
    j.symptom(1, 'nausea', 5, '01:30');
    j.dose(1, 'antihistamine', { time: '01:40', amount: '10 mg', rescue: true, helped: false });
    j.dose(1, 'daoSupplement', { time: '02:00', rescue: false });
    j.symptom(1, 'headache', 4, '03:31');
  });
  includes(
    text,
    '2 Mar 23:30 Skin, gut: nausea 5, flushing 3 1 h 15 min before: Salami, Tomato Factors: Heat ' +
      'Antihistamine 10 mg: did not help 3 Mar 03:31 Head/general: headache 4',
  );
  includes(text, '2 flares (intensity 4–5, or an emergency sign): 2 with no end recorded.');
});

test('an episode on the first morning finds the dinner from before the range', () => {
  const text = pageOne((j) => [j.meal(-1, '20:00', ['tomato']), j.symptom(0, 'hives', 4, '02:00')]);
  includes(text, '2 Mar 02:00 Skin: hives 4 6 h before: Tomato');
});

test('a meal that was not logged is not told as a day of fasting, in any language', () => {
  const phrases = { en: 'No meal logged', de: 'Mahlzeit in den 24 Std. zuvor notiert', ro: 'Nicio masă notată' };
  const write = (j) => j.symptom(0, 'hives', 4);
  for (const [locale, phrase] of Object.entries(phrases)) includes(pageOne(write, { locale }), phrase);
});

test("a night's episode has the factors of the day before, and not the coffee that came after it", () => {
  const text = pageOne((j) => {
    j.factor(0, 'alcohol', true);
    j.factor(1, 'coffee', true);
    j.factor(1, 'heat', true, { time: '01:00' });
    j.symptom(1, 'hives', 4, '02:00');
  });
  includes(text, 'Factors: Heat. Factors the day before: Alcohol No rescue dose');
});

test('an episode says that its meal was leftovers, and gives no guessed time as exact', () => {
  const text = pageOne((j) => {
    j.meal(0, '08:10', ['rice', 'red-wine'], { freshness: 'leftover' });
    j.symptom(0, 'headache', 4, '15:30', { approximate: true });
  });
  includes(text, 'about 15:30 Head/general: headache 4 about 7 h before, leftover: Red wine, Rice');
});

test('a guessed delay of a few minutes is not rounded up to an hour', () => {
  const text = pageOne((j) => {
    j.meal(0, '15:20', ['rice']);
    j.symptom(0, 'headache', 4, '15:30', { approximate: true });
  });
  includes(text, 'under 1 h before: Rice');
});

test("an episode's meal is ordered by the user's own tolerances, since its end may be cut", () => {
  const text = pageOne((j) => {
    j.add('Tolerance', { foodId: 'tomato', verdict: 'tolerated' });
    j.add('Tolerance', { foodId: 'rice', verdict: 'reaction' });
    j.meal(0, '14:00', ['tomato', 'rice']);
    j.symptom(0, 'hives', 4);
  });
  includes(text, '1 h before: Rice, Tomato');
});

test('a dose that was not marked regular or rescue shows with its episode, and counts as neither', () => {
  const text = pageOne((j) => [j.symptom(0, 'hives', 4, '02:00'), j.dose(0, 'antihistamine', { time: '02:00' })]);
  assert.match(text, /before Antihistamine Medicines .* dates Antihistamine 1 dose on 1 day Diet/);
});

test('a rescue dose logged just before its symptom, or within the part of the day guessed for it, is its medicine', () => {
  const episodeWith = (time, onset, more) =>
    pageOne((j) => {
      j.dose(0, 'antihistamine', { time, rescue: true, helped: true });
      j.symptom(onset < time ? 1 : 0, 'hives', 4, onset, more);
    });
  includes(episodeWith('14:50', '15:00'), 'Antihistamine: helped');
  includes(episodeWith('14:49', '15:00'), 'No rescue dose logged');
  includes(episodeWith('23:58', '00:01'), 'Antihistamine: helped');
  includes(episodeWith('14:15', '15:30', { approximate: true }), 'Antihistamine: helped');
});

test('a guessed onset does not take the dose of the episode before it', () => {
  const text = pageOne((j) => {
    j.symptom(0, 'hives', 5, '05:30');
    j.dose(0, 'antihistamine', { time: '05:40', rescue: true });
    j.symptom(0, 'headache', 4, '08:00', { approximate: true });
  });
  assert.match(text, /hives 5 [^:]* Antihistamine 2 Mar about 08:00 .* No rescue dose logged/);
});

test('a painkiller taken before an episode is among its factors, and one taken for it is not', () => {
  const episodeWith = (time, onset) =>
    pageOne((j) => {
      j.dose(0, 'painkiller', { time, rescue: true });
      j.dose(0, 'daoSupplement', { time: '08:00', rescue: false });
      j.symptom(onset < time ? 1 : 0, 'hives', 5, onset);
    });
  includes(episodeWith('14:20', '15:00'), '24 h before Factors: Painkiller No rescue dose logged');
  includes(episodeWith('23:00', '01:00'), '24 h before Factors the day before: Painkiller No rescue dose logged');
  includes(episodeWith('14:55', '15:00'), '24 h before Painkiller Medicines');
});

test('seven flares of three days are seven, whether logged each day or once with a length', () => {
  const daily = (j, first) => offsets(3, 1, first).forEach((day) => j.symptom(day, 'hives', 4, '09:00'));
  const once = (j, first) => j.symptom(first, 'hives', 4, '09:00', { durationMinutes: 55 * 60 });
  for (const log of [daily, once]) {
    const text = pageOne((j) => offsets(7, 10).forEach((first) => log(j, first)), { range: firstDays(70) });
    includes(text, '21 with symptoms');
    includes(text, '7 flares (intensity 4–5, or an emergency sign): 7 over several days (3 days).');
  }
});

test('a flare that outlasts the dates has only the length that was known by then', () => {
  includes(
    pageOne((j) => j.symptom(12, 'hives', 4, '09:00', { durationMinutes: 5 * 24 * 60 })),
    '09:00 at least 2 days',
  );
});

test('constant symptoms are stated apart, and are not in the chart of onsets', () => {
  const text = wordsIn(
    htmlOf((j) => {
      offsets(14).forEach((day) => j.symptom(day, 'fatigue', 2, '08:00'));
      j.symptom(3, 'congestion', 3, '00:00', { allDay: true });
      j.symptom(5, 'hives', 4);
    }),
  );
  includes(text, '1 flare (');
  includes(text, 'Constant: fatigue (14 days, usual 2), congestion (1 day, usual 3)');
  includes(text, 'Time of onset Flares 1 00:00');
});

test('a dose with no time is printed under one flare of its day', () => {
  const text = pageOne((j) => {
    j.symptom(0, 'headache', 4, '08:00');
    j.symptom(0, 'hives', 5, '20:00');
    j.dose(0, 'antihistamine', { rescue: true });
  });
  assert.match(text, /hives 5 [^:]* Antihistamine: time unknown 2 Mar 08:00 .* No rescue dose logged Medicines/);
});

test('a meal, dose or question that was left out is not told as none', () => {
  const write = (j) => {
    j.meal(0, '14:00', ['red-wine']);
    j.symptom(0, 'hives', 4);
    j.add('Factor', { id: 'pill', name: 'Hangover pill', kind: 'medicine' });
    j.dose(0, 'pill', { time: '15:10', rescue: true });
    j.add('Question', { text: 'May I drink wine?', position: 1 });
  };
  includes(pageOne(write), 'Red wine Hangover pill');
  assert.doesNotMatch(pageOne(write, { include: { alcohol: false } }), /wine|pill|No meal|No rescue|None listed/);
});

test('a symptom on two days running does not make the user say that flares last for days', () => {
  const loggedOn = (days) => pageOne((j) => days.forEach((day) => j.symptom(day, 'headache', 4)));
  assert.doesNotMatch(loggedOn([0, 1, 7, 8]), /last for days/);
  assert.match(loggedOn([0, 1, 2, 7, 8, 9]), /last for days/);
});

test('a note on several symptoms is printed once', () => {
  const write = (j) => ['hives', 'nausea'].forEach((type) => j.symptom(0, type, 4, '15:00', { note: 'Perfume' }));
  includes(wordsIn(htmlOf(write)), 'Notes on symptoms 2 Mar, hives 4, nausea 4: “Perfume” Most');
});
