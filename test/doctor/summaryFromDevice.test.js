import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysToRead, gatherFacts, summaryDocument } from '#core/doctor/index.js';
import { readJournalForRange } from '../../src/storage/queries/patterns.js';
import { openTestStore } from '../support/device.js';
import { agendaOf, summaryHtml, wordsIn } from '../support/doctor/summaries.js';
import { toSyncOps } from '../support/generateJournal.js';
import { addMcasRegimen } from '../support/journal/regimen.js';
import { threePhaseJournal } from '../support/journal/threePhaseDiet.js';

test('the days that a device reads for a summary give the same pages as the whole journal', async () => {
  const dates = { range: { from: '2026-10-18', to: '2026-10-31' }, today: '2026-11-20' };
  const options = { locale: 'en', dietitian: true, dayByDay: true };
  const records = addMcasRegimen(threePhaseJournal({ days: 260, endDate: dates.today }), { planned: false });
  const store = await openTestStore();
  await store.mergeIn(toSyncOps(records));

  const facts = gatherFacts(await readJournalForRange(store, daysToRead(dates.range)), dates);
  const text = wordsIn(summaryDocument(facts, agendaOf(records), options).html);
  assert.match(text, /Cromolyn 200 mg 4× a day since \d+ Jul 2026 \(before: 100 mg; as recorded\)/);
  assert.equal(text, wordsIn(summaryHtml(records, { ...dates, ...options })));
});
