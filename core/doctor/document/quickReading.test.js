import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoJournal } from '../../../scripts/lib/demoJournal.js';
import { PATIENTS } from '../../../test/support/doctor/patients.js';
import { includes, pageOneOf, sectionsIn, summaryHtml } from '../../../test/support/doctor/summaries.js';
import { shiftDate } from '../../basics/dates.js';

const TODAY = '2027-01-09';
const htmlFor = ({ recordsOn, days }) =>
  summaryHtml(recordsOn(TODAY), { range: { from: shiftDate(TODAY, 1 - days), to: TODAY } });

test('page one keeps to its words, and has more only for many treatments', () => {
  const demo = { recordsOn: demoJournal, days: 84 };
  for (const [patient, most] of [
    [PATIENTS.new, 480],
    [demo, 480],
    [PATIENTS.diet, 550],
    [PATIENTS.mcas, 660],
  ]) {
    const { length } = pageOneOf(htmlFor(patient)).match(/[\p{L}\d]\S*/gu);
    assert.ok(length <= most, `${length} words, of ${most} at most`);
  }
});

test('a wordy page keeps each change of dose, and what it gives up follows overleaf', () => {
  const html = htmlFor(PATIENTS.mcas);
  const [brief, whole] = sectionsIn(html, 'Medicines');
  includes(brief.text, 'Cromolyn 200 mg 4× a day since 11 Nov (before: 100 mg)');
  includes(brief.text, 'Ketotifen 1 mg once a day since 22 Oct');
  assert.equal(brief.rows[1][0], 'Cetirizine 10 mg 2× a day');
  assert.equal(whole.rows[1][0], 'Cetirizine 10 mg 2× a day since 12 Sept 2026 or earlier');
  assert.equal(sectionsIn(html, 'Flares').at(-1).rows.length, 3);
});
