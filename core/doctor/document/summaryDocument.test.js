import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAt, firstDays, handwritten, offsets } from '../../../test/support/doctor/handwritten.js';
import { summaryHtml, wordsIn } from '../../../test/support/doctor/summaries.js';

function htmlOf(write, options) {
  const journal = handwritten();
  write(journal);
  return summaryHtml(journal.records, { range: firstDays(14), ...options });
}
const pageOneOf = (html) => wordsIn(html.split('<div class="page later">')[0]);
const pageOne = (write, options) => pageOneOf(htmlOf(write, options));
const includes = (text, part) => assert.ok(text.includes(part), `"${part}" is not in: ${text}`);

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
    j.symptom(1, 'headache', 2, '03:31');
  });
  includes(
    text,
    '2 Mar 2026 23:30 Skin, gut: nausea 5, flushing 3 1 h 15 min before: Salami, Tomato Factors: Heat ' +
      'Antihistamine 10 mg: did not help 3 Mar 2026 03:31 Head/general: headache 2',
  );
  includes(text, 'Regular: DAO supplement (1 day) Rescue dose on 1 day: Antihistamine 10 mg (1 day, 0 of 1 rated');
});

test('an episode on the first morning finds the dinner from before the range', () => {
  const text = pageOne((j) => [j.meal(-1, '20:00', ['tomato']), j.symptom(0, 'hives', 4, '02:00')]);
  includes(text, '2 Mar 2026 02:00 Skin: hives 4 6 h before: Tomato');
});

test('a meal that was not logged is not told as a day of fasting, in any language', () => {
  const phrases = { en: 'No meal logged', de: 'Mahlzeit in den 24 Std. zuvor notiert', ro: 'Nicio masă notată' };
  const write = (j) => j.symptom(0, 'hives');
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
  includes(text, 'before Antihistamine Medicines Not marked regular or rescue: Antihistamine (1 day) Diet');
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
  assert.match(text, /hives 5 [^:]* Antihistamine 2 Mar 2026 about 08:00 .* No rescue dose logged/);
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

test('a changed amount is not given for all the days, and never runs into a number in the name', () => {
  const text = pageOne((j) => {
    offsets(10).forEach((day) => j.dose(day, 'antihistamine', { amount: day < 9 ? '10 mg' : '20 mg', rescue: false }));
    j.records.Factor.push({ id: 'own', name: 'Ibuprofen 400', kind: 'medicine' });
    j.symptom(0, 'headache', 4);
    j.dose(0, 'own', { time: '15:10', amount: '2', rescue: true });
  });
  includes(text, 'Ibuprofen 400, 2 Medicines Regular: Antihistamine (10 days, latest dose 20 mg)');
  includes(text, 'Rescue dose on 1 day: Ibuprofen 400, 2 (1 day)');
});

test('a medicine that was made as a tick or a count is still listed as one', () => {
  const text = pageOne((j) => {
    j.records.Factor.push({ id: 'a', name: 'Cetirizine', kind: 'yesNo' }, { id: 'b', name: 'Aspirin', kind: 'count' });
    offsets(3).forEach((day) => j.factor(day, 'a', day < 2));
    j.factor(0, 'b', true, { amount: 2 });
    j.factor(0, 'coffee', true);
  });
  includes(text, 'Medicines Not marked regular or rescue: Cetirizine (2 days); Aspirin (1 day) Diet');
});

test('a medicine taken twice a day does not read as once', () => {
  const dose = { amount: '10 mg', rescue: false };
  const text = pageOne((j) => [0, 0, 1, 1, 2].forEach((day) => j.dose(day, 'antihistamine', dose)));
  includes(text, 'Regular: Antihistamine 10 mg (3 days, 5 doses) Diet');
});

test('a regular medicine that is missing from the last seven logged days has the date of its last dose', () => {
  const withDaysAfter = (count) =>
    pageOne((j) => {
      j.dose(0, 'antihistamine', { rescue: false });
      offsets(count, 1, 1).forEach((day) => j.log(day, { noSymptoms: true }));
    });
  includes(withDaysAfter(6), 'Regular: Antihistamine (1 day) Diet');
  includes(withDaysAfter(7), 'Regular: Antihistamine (1 day, last logged 2 Mar 2026) Diet');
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
  includes(text, 'Reintroductions: Avocado: no verdict, worst reaction 5 of 5 (4 Mar 2026) Patterns');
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
