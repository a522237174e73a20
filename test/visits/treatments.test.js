import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doctorCsv, parseMinutes } from '#core/doctor/index.js';
import { dayAt } from '../support/doctor/handwritten.js';
import { patient } from './support.js';
import { planCromolyn, skipCromolyn } from './thresholds.js';

const linesOf = (p, locale = 'en') => doctorCsv(p.facts(), locale).split('\r\n').slice(1, -1);

test('the CSV has the plans, phases and results that were known by its last day', () => {
  const p = patient();
  [
    [-30, '50 mg'],
    [-10, '100 mg'],
    [10, '200 mg'],
    [40, '400 mg'],
  ].forEach(([day, amount]) => planCromolyn(p, day, amount));
  planCromolyn(p, 20, null, { kind: 'stopped' });
  p.add('Phase', { kind: 'avoidance', startsOn: dayAt(1) });
  p.add('Phase', { kind: 'test', startsOn: dayAt(15), endsOn: dayAt(50) });
  p.add('TestResult', { date: dayAt(-90), name: 'DAO', value: '<3', unit: 'U/ml', range: '>10' });
  p.add('TestResult', { date: dayAt(5), name: 'Tryptase', value: '11,4', duringEpisode: true, minutesAfterOnset: 90 });
  p.add('TestResult', { date: dayAt(28), name: 'Weight', value: '61' });
  assert.deepEqual(linesOf(p), [
    '2025-12-02,,Test result,DAO,<3,U/ml,laboratory’s range: >10,',
    '2026-03-02,,Medicine plan,Cromolyn,,,"100 mg once a day; 08:00; since 2026-02-20",',
    '2026-03-03,,Phase,Avoidance,,,"since 2026-03-03; until 2026-03-16",',
    `2026-03-07,,Test result,Tryptase,"'11,4",,"during a flare, 1 h 30 min after its onset",`,
    '2026-03-12,,Medicine plan,Cromolyn,,,"200 mg once a day; 08:00; since 2026-03-12",',
    '2026-03-17,,Phase,Test phase,,,since 2026-03-17,',
    '2026-03-22,,Medicine plan,Cromolyn,,,Stopped,',
  ]);
  assert.match(linesOf(p, 'de')[3], /;Tryptase;"11,4";/);
});

test('the CSV has cycle days from period days alone, stool, skipped doses and a symptom’s length and note', () => {
  const p = patient();
  planCromolyn(p, 0, '100 mg');
  p.log(-2, { menstruating: true });
  p.log(3, { stoolCount: 4, bristolType: 6 });
  skipCromolyn(p, 3);
  p.symptom(3, 'hives', 4, '09:00', { durationMinutes: 3 * 24 * 60, note: '8pm' });
  const csv = linesOf(p).join('\n');
  for (const row of [
    /Cycle day,6/,
    /Day,[^,]+,4,/,
    /Bristol[^,]*,6/,
    /08:00,Medicine,Cromolyn,,,Skipped/i,
    /3 days,'8pm/,
  ]) {
    assert.match(csv, row);
  }
});

test('the time after an onset is read as people write it', () => {
  for (const typed of ['90', '90 min', '1 h 30', '1h30m', '1,5 Std.', '1.5 hours', '1:30', '1 oră 30 minute']) {
    assert.equal(parseMinutes(typed), 90, typed);
  }
  for (const typed of ['soon', '1.5', '2 days', '-5']) assert.ok(Number.isNaN(parseMinutes(typed)), typed);
});
