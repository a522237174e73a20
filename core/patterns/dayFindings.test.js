import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countsText, namedIn, patternsIn, plainDay, reactionAfter, spread } from '../../test/support/patternDays.js';
import { repeated } from '../../test/support/writtenJournal.js';
import { shiftDate } from '../basics/dates.js';
import { catalogueFactor } from '../factors/index.js';

const FROM = '2026-03-02';
const BAD = { bad: '15:00' };
const Factor = ['heat', 'coffee', 'alcohol', 'painkiller', 'antihistamine'].map(catalogueFactor);

const compared = (key, days, more) => patternsIn(days, { Factor, ...more }).comparisons.find((one) => one.key === key);
const heat = (value, rest) => ({ factors: { heat: value }, ...rest });

test('a day on which a factor was not recorded is on neither side', () => {
  assert.equal(countsText(compared('factor:heat', [heat(true, BAD), heat(false), { stress: 2, ...BAD }])), '1/1 0/1');
});

test('the next day is compared too, unless it was not logged', () => {
  const { otherDay } = compared('factor:heat', [heat(true), heat(false, BAD), heat(true), null, heat(false, BAD)]);
  assert.deepEqual([otherDay.window, countsText(otherDay), otherDay.unseen], ['nextDay', '1/1 0/1', 1]);
  const dayAfter = compared('factor:heat', spread(9, [heat(true), heat(false, BAD)], heat(false)));
  assert.deepEqual([dayAfter.verdict, dayAfter.window, dayAfter.otherDay.window], ['standsOut', 'nextDay', 'sameDay']);
});

test('a flare at 03:00 belongs to the day before, and the ticked days all stay counted', () => {
  assert.equal(countsText(compared('factor:heat', repeated(6, heat(false), heat(true, { bad: '03:00' })))), '0/6 6/6');
  const spoiledNights = spread(12, { sleepHours: 4, stress: 5, bad: '05:59' }, { sleepHours: 8, stress: 2 });
  assert.deepEqual(namedIn(spoiledNights), []);
});

test('a factor timed after the reaction counts as without, and the days are said', () => {
  const comparison = compared('factor:heat', [heat('15:00', BAD), heat('15:01', BAD), heat(false)]);
  assert.deepEqual([countsText(comparison), comparison.cameAfter], ['1/1 1/2', 1]);
});

test('the verdict says how much is missing, then "no link", "could be chance" or "stands out"', () => {
  const thin = compared('factor:heat', [heat(true, BAD), ...repeated(4, heat(false))]);
  assert.deepEqual([thin.verdict, thin.missing], ['needsMore', { with: 4, without: 1, reactions: 2 }]);
  const verdictOf = (...days) => compared('factor:heat', spread(6, days, heat(false))).verdict;
  assert.equal(verdictOf(heat(false, BAD), heat(true)), 'noLink');
  assert.equal(verdictOf(heat(true, BAD), heat(true), heat(false), heat(false), heat(false, BAD)), 'couldBeChance');
  assert.equal(verdictOf(heat(true, BAD), heat(false)), 'standsOut');
});

test('a factor is not blamed when its noes were skipped on bad days only', () => {
  const verdictWith = (unanswered) =>
    compared('factor:heat', spread(12, [heat(true, BAD), heat(true), heat(false), unanswered], heat(false))).verdict;
  assert.deepEqual([verdictWith(BAD), verdictWith({ stress: 2 })], ['couldBeChance', 'standsOut']);
});

test('one long flare in one heat wave does not stand out', () => {
  assert.deepEqual(
    namedIn([...repeated(20, heat(false)), ...repeated(6, heat(true, BAD)), ...repeated(30, heat(false))], { Factor }),
    [],
  );
});

test('a daily habit is compared by its amount', () => {
  const coffee = (cups, rest) => ({ factors: { coffee: cups }, ...rest });
  const daily = compared('factor:coffee', spread(9, [coffee(3, BAD), coffee(2)], coffee(1)));
  assert.deepEqual([daily.verdict, daily.subject.atLeast, countsText(daily)], ['standsOut', 3, '9/9 0/27']);
});

test('a painkiller counts only when taken before any symptom, and other medicines never', () => {
  const takenAt = (time) => spread(9, { doses: { painkiller: time, antihistamine: time }, ...BAD }, { stress: 2 });
  assert.deepEqual(namedIn(takenAt('14:49'), { Factor }), [['painkiller']]);
  for (const time of ['14:50', '16:00', null]) {
    const comparison = compared('factor:painkiller', takenAt(time));
    assert.deepEqual([countsText(comparison), comparison.cameAfter], ['0/0 9/27', 9]);
  }
});

test('an own factor with a remedy’s name is not compared, and any other is', () => {
  const days = spread(9, { factors: { own: true }, ...BAD }, { factors: { own: false } });
  const standsOut = (name) => namedIn(days, { Factor: [{ id: 'own', name, kind: 'yesNo' }] }).length > 0;
  assert.deepEqual(['Cetirizine', 'Nasenspray', 'Ibuprofen 400', 'Sauna', 'Forgot DAO'].filter(standsOut), [
    'Sauna',
    'Forgot DAO',
  ]);
});

test('a dose that was marked as not taken is missed, and one that was not recorded is not', () => {
  const taken = { doses: { antihistamine: '08:00' } };
  assert.deepEqual(namedIn(spread(9, { factors: { antihistamine: false }, ...BAD }, taken), { Factor }), [
    ['missedDose:antihistamine'],
  ]);
  assert.deepEqual(namedIn(spread(9, BAD, taken), { Factor }), []);
});

test('a skipped dose of a plan is missed from its time on', () => {
  const days = spread(9, { doses: { antihistamine: '06:30' }, ...BAD }, { doses: { antihistamine: '06:30' } });
  const DoseMark = days.flatMap(({ bad }, index) =>
    bad ? { dayLogId: shiftDate(FROM, index), factorId: 'antihistamine', slot: 'b', skipped: true } : [],
  );
  const namedIfDueAt = (time) => {
    const slots = [
      { key: 'a', time: '06:30' },
      { key: 'b', time },
    ];
    return namedIn(days, {
      Factor,
      DoseMark,
      MedicinePlan: [{ factorId: 'antihistamine', kind: 'scheduled', startsOn: FROM, slots }],
    });
  };
  assert.deepEqual([namedIfDueAt('12:00'), namedIfDueAt('20:00')], [[['missedDose:antihistamine']], []]);
});

test('sleep is short under 6 hours or at quality 2, and stress is high from 4', () => {
  const days = [
    { sleepHours: 5.9, stress: 4, ...BAD },
    { sleepHours: 6, stress: 3 },
    { sleepHours: 9, sleepQuality: 2 },
    { sleepQuality: 3, stress: 5 },
    { sleepHours: 0 },
    { energy: 3 },
  ];
  assert.deepEqual(
    [countsText(compared('shortSleep', days)), countsText(compared('highStress', days))],
    ['1/3 0/2', '1/2 0/1'],
  );
});

test('leftovers are meals marked so, or typed so', () => {
  assert.equal(
    countsText(
      compared('leftovers', [
        { meals: { '13:00': ['rice'] }, leftover: true, ...BAD },
        plainDay({ freeText: 'leftover rice' }),
      ]),
    ),
    '1/2 0/2',
  );
});

test('a period counts from 3 days before its start to 2 after, and clears the food that is craved then', () => {
  const cycle = Array.from({ length: 27 }, (_, index) => ({
    ...plainDay(...([1, 2, 4, 15].includes(index) ? ['pear'] : [])),
    menstruating: index === 3,
    ...([0, 1, 3, 5].includes(index) && BAD),
  }));
  const { findings } = patternsIn(repeated(6, ...cycle));
  assert.deepEqual(
    findings.map((finding) => [finding.subjects, countsText(finding)]),
    [[['period'], '24/36 0/126']],
  );
  assert.equal(compared('period', cycle, { Profile: [{ tracksCycle: false }] }), undefined);
});

test('a factor clears the food that came with it, a food clears the factor, and two that were never apart are one finding', () => {
  const day = (meal, hot) => ({ ...meal, ...heat(hot) });
  const namedWith = (...days) =>
    namedIn(spread(7, [day(reactionAfter('melon'), true), day(plainDay(), false), ...days], day(plainDay(), false)), {
      Factor,
    });
  assert.deepEqual(namedWith(day(reactionAfter(), true), day(plainDay('melon'), false)), [['heat']]);
  assert.deepEqual(namedWith(day(reactionAfter('melon'), false), day(plainDay(), true)), [['melon']]);
  assert.deepEqual(namedWith(), [['heat', 'melon']]);
});
