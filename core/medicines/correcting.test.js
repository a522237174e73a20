import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesToCorrectDoses } from './correcting.js';

const plan = (startsOn, ...amounts) => ({
  kind: 'scheduled',
  startsOn,
  slots: amounts.map((amount, index) => ({ key: ['morning', 'evening'][index], amount })),
});
const dose = (id, dayLogId, more) => ({ id, dayLogId, slot: 'morning', amount: '100 mg', ...more });

test('a corrected amount reaches only the doses that copied the slip', () => {
  const plans = ['2026-09-01', '2026-10-01', '2026-11-01'].map((date) => plan(date, '100 mg', '100 mg'));
  const doses = [
    dose('earlier plan', '2026-09-30'),
    dose('copied', '2026-10-01'),
    dose('own amount', '2026-10-02', { amount: '50 mg' }),
    dose('other slot', '2026-10-02', { slot: 'evening' }),
    dose('rescue', '2026-10-03', { slot: null, rescue: true }),
    dose('after midnight', '2026-11-01', { forDate: '2026-10-31' }),
    dose('later plan', '2026-11-01'),
  ];
  const correctedBy = (form) =>
    changesToCorrectDoses(form, plans[1], plans, doses).map(({ rowId, fields }) => `${rowId}: ${fields.amount}`);
  assert.deepEqual(correctedBy(plan('2026-10-01', '10 mg', '100 mg')), ['copied: 10 mg', 'after midnight: 10 mg']);
  assert.deepEqual(correctedBy(plan('2026-10-15', '10 mg', '100 mg')), ['after midnight: 10 mg']);
  assert.deepEqual(correctedBy(plan('2026-10-01', '100mg', '')), []);
});
