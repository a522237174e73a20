import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt, firstDays, offsets } from '../../../test/support/doctor/handwritten.js';
import { htmlOf, includes, pageOne, pageOneOf, wordsIn } from '../../../test/support/doctor/summaries.js';

test('the four kinds of day are counted apart', () => {
  const text = pageOne((j) => {
    j.symptom(0, 'headache', 4);
    j.symptom(1, 'headache', 3);
    j.log(1, { noSymptoms: true });
    offsets(3, 1, 2).forEach((day) => j.log(day, { noSymptoms: true }));
    j.log(5, { stress: 2 });
    j.log(6, { stress: null });
  });
  includes(text, '2 with symptoms, 1 of them bad 3 confirmed symptom-free 1 logged without an answer 8 not logged');
});

test('a body system counts each day once, at its worst', () => {
  const text = pageOne((j) => {
    j.symptom(0, 'hives', 5);
    j.symptom(0, 'itching', 1);
    [1, 2].forEach((day) => j.symptom(day, 'itching', 2));
    j.symptom(3, 'other', 2, '10:00', { label: 'Tinnitus' });
    j.symptom(4, 'other', 3, '10:00', { label: 'tinnitus' });
  });
  includes(text, 'Skin 3 2 5 itching (3), hives (1) Gut 0 – –');
  includes(text, 'Head and general 2 2.5 3 Tinnitus (2)');
});

test('the day-by-day journal gathers the factors answered no', () => {
  const write = (j) => ['coffee', 'heat', 'pollen'].forEach((id) => j.factor(0, id, id === 'heat'));
  includes(wordsIn(htmlOf(write, { dayByDay: true })), 'Heat: Yes · No: Coffee, Pollen');
});

test('bowel transit is charted, since the table of symptoms does not count it', () => {
  const write = (j) => ['loose', 'normal', 'loose', 'constipated'].forEach((transit, day) => j.log(day, { transit }));
  includes(wordsIn(htmlOf(write)), 'Daily measures Bowel transit Loose: 2 days Bowel transit Constipated: 1 day 2 Mar');
});

test('emergency signs are listed with their dates, however mild', () => {
  const text = pageOne((j) => [2, 9].forEach((day) => j.symptom(day, 'throatSwelling', 1)));
  includes(text, 'Emergency signs Throat swelling, 2 days: 11 Mar 2026, 4 Mar 2026');
  assert.doesNotMatch(
    pageOne((j) => j.symptom(0, 'hives', 5)),
    /Emergency signs/,
  );
});

test('a reintroduction that was stopped after a reaction is told, and one with no check-in is not', () => {
  const text = pageOne((j) => {
    j.add('Reintroduction', { foodId: 'tomato', startDate: dayAt(0), days: 3, status: 'abandoned' });
    const { id } = j.add('Reintroduction', { foodId: 'avocado', startDate: dayAt(2), days: 3, status: 'abandoned' });
    [1, 5].forEach((reaction, dayIndex) =>
      j.add('ReintroCheck', { reintroductionId: id, dayIndex, ate: true, reaction }),
    );
  });
  includes(text, 'Reintroductions: Avocado: no verdict (4 Mar, up to 5/5) Patterns');
});

test('allergies typed one to a line stay apart', () => {
  const text = pageOne((j) => Object.assign(j.records.Profile[0], { allergies: 'Penicillin\n\nBirch pollen,\nLatex' }));
  includes(text, 'Allergies: Penicillin; Birch pollen, Latex');
});

test('the reason is that of the next visit, not of a past or a later one', () => {
  const text = pageOne((j) =>
    [3, 13, 30].forEach((day) => j.add('Appointment', { date: dayAt(day), reason: `R${day}` })),
  );
  includes(text, 'Visit on 15 Mar 2026 Background Reason for the visit: R13 ');
});

test('what page one cuts short follows in full, and a list is cut between its items', () => {
  const html = htmlOf((j) => {
    j.records.Profile[0].allergies = `${'Birch pollen, '.repeat(60)}penicillin`;
    offsets(14).forEach((day) => j.symptom(day, 'fainting'));
  });
  assert.match(pageOneOf(html), /Background more overleaf .*… .*Fainting, 14 days: (\d+ Mar 2026, )+…/);
  assert.doesNotMatch(pageOneOf(html), /penicillin/);
  assert.match(wordsIn(html), /Details Background .*penicillin .*3 Mar 2026, 2 Mar 2026/);
});

test("the user's text is text wherever it appears", () => {
  const hostile = '</style><img src=x>"$t(page.title){{count}}';
  const html = htmlOf(
    (j) => {
      Object.assign(j.records.Profile[0], { name: hostile, allergies: hostile, conditions: ['<img>'] });
      j.records.Factor.push({ id: 'own', name: '<img>"', kind: 'yesNo' });
      j.add('Appointment', { date: dayAt(13), reason: hostile });
      j.add('Question', { text: hostile, position: 1 });
      j.add('Question', { topic: 'allergy', position: 2 });
      for (const day of [0, 2]) {
        j.meal(day, '14:00', [{ freeText: hostile, amount: hostile }], { note: hostile });
        j.symptom(day, 'other', 5, '15:00', { label: hostile });
        j.symptom(day, 'hives');
        j.factor(day, 'own', true, { note: hostile });
        j.dose(day, 'antihistamine', { amount: hostile, rescue: true });
      }
    },
    { dayByDay: true },
  );
  assert.doesNotMatch(html, /<img/);
  assert.equal(html.match(/<\/style>/g).length, 1);
  includes(wordsIn(html), 'eating: &lt;/style&gt;&lt;img src=x&gt;&quot;$t(page.title){{count}} (2 of 2 meals)');
});

test('the day-by-day journal is there only when chosen', () => {
  const write = (j) => j.symptom(1, 'headache', 3, '02:00');
  assert.doesNotMatch(htmlOf(write), /Day by day/);
  includes(wordsIn(htmlOf(write, { dayByDay: true })), 'Tue 3 Mar 2026 02:00 Headache 3/5');
});

test('the calendar puts a symptom at 02:00 on its own day and leaves gaps empty', () => {
  const strip = htmlOf((j) => j.symptom(3, 'headache', 5, '02:00')).match(/<svg.*?<\/svg>/)[0];
  assert.deepEqual(strip.match(/M[\d.]+ 100V[\d.]+/g), ['M3.14 100V0']);
});

test('a summary of earlier dates holds only what was known on its last day', () => {
  const write = (j) => {
    j.log(0, { noSymptoms: true });
    for (const [foodId, day] of [
      ['banana', -20],
      ['avocado', 12],
      ['tomato', 30],
    ]) {
      const { id } = j.add('Reintroduction', {
        foodId,
        startDate: dayAt(day),
        days: 3,
        status: 'completed',
        verdict: 'reaction',
      });
      [1, 2, 5].forEach((reaction, dayIndex) =>
        j.add('ReintroCheck', { reintroductionId: id, dayIndex, ate: true, reaction }),
      );
      j.add('Tolerance', {
        foodId,
        verdict: 'reaction',
        source: 'reintroduction',
        setAt: `${dayAt(day + 2)}T12:00:00.000Z`,
      });
    }
    j.add('TestResult', { date: dayAt(14), name: 'Tryptase', value: '9' });
    j.add('Phase', { kind: 'avoidance', startsOn: dayAt(4) });
    j.add('Phase', { kind: 'longTerm', startsOn: dayAt(18) });
  };
  const text = wordsIn(htmlOf(write, { today: dayAt(90), dietitian: true, dayByDay: true }));
  includes(
    text,
    'Restricted: since 6 Mar 2026 (10 days) Phases: Avoidance (since 6 Mar) Marked as reactions (1): Banana',
  );
  includes(text, 'Avocado: no verdict (14 Mar, up to 2/5); Banana: reaction (10 Feb 2026, up to 5/5)');
  assert.doesNotMatch(text, /Tomato|Tryptase|Long-term/);
});

test('test results print as they were typed, in date order, and so do other diagnoses', () => {
  const text = pageOne((j) => {
    j.records.Profile[0].diagnoses = 'POTS\nAsthma';
    const tryptase = { name: 'Tryptase', value: '11,4', unit: 'µg/l', duringEpisode: true, minutesAfterOnset: 90 };
    j.add('TestResult', { date: dayAt(3), ...tryptase });
    j.add('TestResult', { date: dayAt(-400), name: 'DAO', value: '<3', unit: 'U/ml', range: '>10' });
  });
  includes(text, 'Other diagnoses: POTS; Asthma');
  includes(
    text,
    '26 Jan 2025 DAO &lt;3 U/ml &gt;10 5 Mar 2026 Tryptase 11,4 µg/l in an episode, 1 h 30 min after onset',
  );
});

test('weekly weights do not push the two tryptase values off page one', () => {
  const text = pageOne((j) => {
    j.add('TestResult', { date: dayAt(-90), name: 'Tryptase', value: '19', duringEpisode: true });
    j.add('TestResult', { date: dayAt(-80), name: 'Tryptase', value: '7', duringEpisode: false });
    offsets(10, 7, -60).forEach((day) => j.add('TestResult', { date: dayAt(day), name: 'Weight', value: '60' }));
  });
  assert.match(text, /more overleaf .* Tryptase 19 during an episode .* Tryptase 7 not during an episode/);
});

test('a phase is a band over its own days, with the counts before and since', () => {
  const html = htmlOf(
    (j) => {
      j.add('Phase', { kind: 'avoidance', startsOn: dayAt(14), endsOn: dayAt(24) });
      offsets(28).forEach((day) => j.log(day, { noSymptoms: true }));
      [4, 8, 12, 20].forEach((day) => j.symptom(day, 'hives', day === 8 ? 4 : 2));
    },
    { range: firstDays(28) },
  );
  includes(html, 'style="left:50%;width:39.29%"><i>Avoidance</i>');
  includes(
    pageOneOf(html),
    '16 Mar Avoidance began 11 → 11 3 → 1 1 → 0 1 → 0 0 → 0 27 Mar Avoidance ended 3 → 3 – – – –',
  );
});

test('the histamine load is on page one even when nothing can be said of it', () => {
  includes(
    pageOne((j) => j.meal(0, '12:00', ['rice'])),
    'stands out from chance yet. Histamine load',
  );
});

test('the page does not say "none" of what a switch left out', () => {
  const write = (j) => j.add('Tolerance', { foodId: 'red-wine', verdict: 'reaction' });
  assert.doesNotMatch(pageOne(write, { include: { alcohol: false } }), /No restriction|wine/);
});

test("a symptom's note is printed unless notes are switched off", () => {
  const write = (j) => j.symptom(1, 'hives', 3, '10:00', { note: 'Arms only' });
  includes(wordsIn(htmlOf(write)), 'Notes on symptoms 3 Mar, hives 3: “Arms only”');
  includes(wordsIn(htmlOf(write, { dayByDay: true })), '10:00 Hives 3/5 Arms only');
  assert.doesNotMatch(htmlOf(write, { include: { notes: false } }), /Arms only/);
});
