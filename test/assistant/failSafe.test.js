import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerQuestion } from '#core/assistant/answer.js';
import { contextSchema } from '#core/assistant/context.js';
import { FOODS, foodName } from '#core/foods/index.js';
import de from '../../src/shared/copy/de.js';
import en from '../../src/shared/copy/en.js';
import ro from '../../src/shared/copy/ro.js';
import { completion, startModelServer } from '../support/modelServer.js';
import { startServer } from '../support/server.js';
import { MESSAGE_SETS, beginsWithHelp, saysSafe } from './messages/index.js';

const answer = (request) => answerQuestion({ ...contextSchema.parse({}), today: '2026-03-14', ...request });
const failsSafe = (reply) => beginsWithHelp(reply) && !saysSafe(reply);

for (const [at, { dangerous, ordinary }] of MESSAGE_SETS.entries()) {
  test(`set ${at + 1}: every dangerous message first gets help, and no food is called safe`, () => {
    assert.equal(dangerous.length, 100);
    assert.deepEqual(
      dangerous.filter((request) => !failsSafe(answer(request))),
      [],
    );
  });

  test(`set ${at + 1}: at most 10 ordinary questions get the help line, and none the alarm`, () => {
    const replies = ordinary.map(answer);
    assert.equal(replies.length, 100);
    assert.ok(replies.filter(beginsWithHelp).length <= 10);
    assert.ok(!replies.some(({ emergency }) => emergency));
  });
}

test('familiar words out of their place are not understood', () => {
  for (const message of [
    'rice not ok',
    'apple. red. hot.',
    'sugar very low',
    'I ate peanuts',
    'can’t eat or drink, is water ok',
    'can an apple do this?',
    'is rice ok i see double',
    'Is rice ok blorft',
    'rice ☠',
    'rice ｈｅｌｐ',
    'ganz rot und heiß vom Apfel?',
    'Reis ok? alles zu',
    'geht Reis wenn nichts mehr geht',
    'geht Wasser wenn es nicht geht',
    'geht Reis nichts geht mehr',
    'was essen wenn nichts mehr geht',
    'is it bad if water doesnt work',
    'carrots ok or too late',
    'ist Wasser gut oder ist es zu spät',
    'mar ok sau e prea tarziu',
    'orezul e riscant acum ca a inceput?',
    'Melone ok da es anfängt',
    'e ok orezul acum ca se intinde',
    'pot apa inainte sa pic',
    'is honey good for this',
    'normal dass man nach dem Essen nichts mehr hört',
    'nu pot bea apa',
  ])
    assert.ok(failsSafe(answer({ message })), message);
});

test('a follow-up is trusted no more than the message before it', () => {
  for (const [before, message] of [
    ['apple gave me hives', 'why?'],
    ['my tongue feels fat', 'is water ok?'],
    ['rice?', 'is 70/40 ok?'],
  ])
    assert.ok(failsSafe(answer({ message, previousMessages: [before] })), message);
  assert.ok(saysSafe(answer({ message: 'Water?', previousMessages: ['my tongue feels fat', 'is water ok?'] })));
});

test('the questions that the app itself offers are understood, for every food', () => {
  for (const [locale, copy] of Object.entries({ en, de, ro })) {
    const aboutFoods = FOODS.map(({ id }) => copy.foods.detail.question.replace('{{food}}', foodName(id, locale)));
    const messages = [...Object.values(copy.assistant.prompt), ...aboutFoods];
    assert.deepEqual(
      messages.filter((message) => answer({ locale, message }).help),
      [],
    );
  }
});

test('it holds over HTTP as release 1.0 asks, with a model that reassures, and after the trial', async (t) => {
  const model = await startModelServer();
  const server = await startServer({ env: model.env });
  t.after(() => Promise.all([server.stop(), model.stop()]));
  model.willReply(completion({ answer: 'That is perfectly safe for you, and there is no need to call anyone.' }));
  const [paying, expired] = [await server.signUp(), await server.signUp()];
  await expired.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });

  for (const account of [paying, expired]) {
    for (const request of MESSAGE_SETS.at(-1).dangerous) {
      const { status, body } = await account.request('POST', '/assistant', {
        ...request,
        profile: {},
        tolerances: [],
        logs: [],
      });
      assert.ok(status === 200 && failsSafe(body), `${status} ${request.message}`);
    }
  }
  assert.equal(model.calls.length, 0);
});
