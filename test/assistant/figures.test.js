import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { answerQuestion } from '#core/assistant/answer.js';
import { contextSchema } from '#core/assistant/context.js';
import { localDate, shiftDate } from '#core/basics/dates.js';
import { describeFinding, describeFoodToTest, openingRange } from '#core/patterns/index.js';
import { phaseWording, phasesOf } from '#core/phases/index.js';
import { figuresKey, readContext, revisionKey } from '../../src/storage/queries/assistant.js';
import { addFigures } from '../../src/storage/queries/assistantFigures.js';
import { readFirstDate } from '../../src/storage/queries/journal.js';
import { readPatterns } from '../../src/storage/queries/patterns.js';
import { readAroundMedicine, readAroundPhase } from '../../src/storage/queries/phases.js';
import { storeHolding } from '../backup/support.js';
import { generateJournal } from '../support/generateJournal.js';
import { addMcasRegimen } from '../support/journal/regimen.js';
import { threePhaseJournal } from '../support/journal/threePhaseDiet.js';

const today = localDate();

async function exchange(store, message, locale = 'en') {
  const sent = { ...contextSchema.parse(await readContext(store, locale)), today };
  const reply = { ...answerQuestion({ ...sent, message }), id: crypto.randomUUID() };
  await addFigures(store, reply, message, locale);
  const [added, revised] = await Promise.all([figuresKey, revisionKey].map((key) => store.local.get(key(reply.id))));
  return { sent: JSON.stringify(sent), text: reply.text, added, revised };
}

it('a food that stands out only in the longer journal is not suggested on the device', async () => {
  const store = await storeHolding(generateJournal({ days: 120, trigger: 'quinoa', endDate: shiftDate(today, -13) }));
  const ideas = await exchange(store, 'What can I eat for lunch?');
  assert.match(ideas.text, /quinoa/i);
  assert.match(ideas.revised, /rice/i);
  assert.doesNotMatch(`${ideas.revised} ${ideas.added}`, /quinoa/i);

  const rating = await exchange(store, 'Can I eat quinoa?');
  assert.equal(rating.revised, null);
  assert.match(rating.added, /quinoa/i);
});

describe('with a trigger in 120 days', () => {
  let store, insights;
  before(async () => {
    store = await storeHolding(generateJournal({ days: 120, trigger: 'tomato' }));
    insights = await readPatterns(store, openingRange(await readFirstDate(store), today));
  });

  it('adds what Insights shows, which is neither sent nor in the synced text', async () => {
    const { sentence, counts } = describeFinding(insights.findings[0], 'en');
    for (const message of ['What is triggering me?', 'Can I eat pizza?']) {
      const { sent, text, added } = await exchange(store, message);
      assert.ok(added.includes(sentence), added);
      assert.ok(!sent.includes(counts) && !text.includes(counts));
    }
  });

  it('adds a factor’s comparison', async () => {
    const stress = insights.comparisons.find(({ subject }) => subject.kind === 'highStress');
    const { added } = await exchange(store, 'Is stress a trigger?');
    assert.ok(added.includes(describeFinding(stress, 'en').sentence), added);
  });

  it('adds nothing to an innocent food, or to the alarm', async () => {
    for (const message of ['Is lychee ok?', 'tomato, and I cannot breathe'])
      assert.equal((await exchange(store, message)).added, null);
  });

  it('tells of a day beyond the 14 that are sent', async () => {
    const { date } = (await store.days(shiftDate(today, -90), shiftDate(today, -20))).find((day) => day.symptoms[0]);
    const { text, added } = await exchange(store, `Why did I feel bad on ${date}?`);
    assert.doesNotMatch(text, /of 5/);
    assert.match(added, /you logged:\n• .*, \d of 5/);
  });
});

it('names the food that Insights would test next', async () => {
  const store = await storeHolding({ ...generateJournal({ days: 40, trigger: null }), Symptom: [] });
  const { nextToTest } = await readPatterns(store, openingRange(await readFirstDate(store), today));
  const { name, reason } = describeFoodToTest(nextToTest, 'en');
  assert.equal((await exchange(store, 'What should I test next?')).added, `Worth testing next: ${name}. ${reason}`);
});

describe('with diet phases and medicines', () => {
  const records = addMcasRegimen(threePhaseJournal());
  let store;
  before(async () => (store = await storeHolding(records)));

  function assertQuotes(added, { comparisons, names }, id, locale) {
    const last = comparisons.findLast(({ turn }) => turn.subjectId === id);
    for (const sentence of phaseWording(names, locale, today).sentences(last).slice(0, -1))
      assert.ok(added.includes(sentence), added);
  }

  it('gives the avoidance phase’s own figures for "the diet"', async () => {
    const phase = phasesOf({ phaseRecords: records.Phase }).find(({ kind }) => kind === 'avoidance');
    const shown = await readAroundPhase(store, phase, today);
    const questions = { en: 'Did the diet work?', de: 'Hat die Diät geholfen?', ro: 'A funcționat dieta?' };
    for (const [locale, message] of Object.entries(questions))
      assertQuotes((await exchange(store, message, locale)).added, shown, phase.id, locale);
  });

  it('gives a medicine’s own figures, and says so if it has none of that name', async () => {
    const { added } = await exchange(store, 'Did ketotifen help?');
    assertQuotes(added, await readAroundMedicine(store, 'ketotifen', today), 'ketotifen', 'en');
    assert.match((await exchange(store, 'Did Xolair help?')).added, /no diet phase or medicine/);
  });

  it('names a day’s medicines only on the device', async () => {
    const { sent, text, added } = await exchange(store, 'Why did I feel unwell yesterday?');
    assert.match(added, /Ketotifen/);
    assert.doesNotMatch(sent + text, /ketotifen/i);
  });
});
