import assert from 'node:assert/strict';
import { it } from 'node:test';
import { rate, reactingTo } from '../../test/support/menuCards.js';
import { contextSchema } from '../assistant/context.js';
import { rateAgain } from './rateDishes.js';

const leadsOf = (...args) => rate('en', ...args).flatMap(({ lead, original }) => (lead ? `${lead}: ${original}` : []));

it('leaves off a topping, a side or a dressing, and says what is cooked in', () => {
  for (const [language, dish, leaveOff, remains] of [
    ['en', 'Grilled chicken | spinach, rice, vinaigrette', 'spinach vinaigrette', ''],
    ['en', 'Lamb | with rice and mango chutney', 'mango chutney', ''],
    ['en', 'Lamb | braised in red wine, served with spinach', 'spinach', 'red-wine'],
    ['en', 'Chicken | stuffed with spinach', '', 'spinach'],
    ['en', 'Lemon chicken', '', 'lemon'],
    ['en', 'Chicken xacuti | tomato, rice, coleslaw', 'coleslaw', 'tomato'],
    ['en', 'Pasta | with tuna', '', 'tuna'],
    ['en', 'Rustica | courgette, olives | Pizzas', 'tomato olives', ''],
    ['de', 'Putenbrust in Tomatensoße | dazu Reis und Spinat', 'spinach', 'tomato-sauce'],
    ['it', 'Pollo al forno e spinaci', 'spinach', ''],
    ['fr', 'Lapin à la moutarde', '', 'mustard'],
    ['ro', 'Piept de pui | pui, ou, făină', '', 'egg'],
  ]) {
    const [card] = rate(language, [dish]);
    assert.deepEqual([card.leaveOff.join(' '), card.remains.join(' ')], [leaveOff, remains], dish);
  }
});

it('leads with up to three dishes as they are once changed, main courses first', () => {
  const menu = ['Rice', 'Goulash', 'Lamb | with rice and olives', 'Chicken with carrots', 'Pork with potatoes'];
  assert.deepEqual(leadsOf(menu), ['best: Chicken with carrots', 'best: Lamb', 'best: Pork with potatoes']);
  const { verdict, verdictAsOrdered } = rate('en', menu)[1];
  assert.deepEqual([verdict, verdictAsOrdered], ['avoid', 'safe']);
});

it('leads with the closest only where nothing is clear, and never with a reaction that stays in', () => {
  const menu = ['Lasagne', 'Omelette', 'Toast with chicken liver', 'Chef’s surprise'];
  assert.deepEqual(leadsOf(menu), ['closest: Omelette']);
  assert.deepEqual(leadsOf(menu, reactingTo('egg')), []);
  assert.deepEqual(leadsOf(['Rice with mozzarella'], reactingTo('cheese')), []);
});

it('never leads with an allergen, even one that could be left off, and tells the waiter of it', () => {
  for (const [allergies, dish] of [
    ['dairy', 'Chicken | with mozzarella'],
    ['nuts', 'Chicken | may contain almonds'],
    ['gluten', 'Chicken | with rice | Pizzas and burgers'],
    ['lupin', 'Chicken | with rice and lupin'],
  ]) {
    assert.deepEqual(leadsOf([dish], { profile: { allergies } }), [], dish);
  }
  assert.match(rate('de', ['Lamm'], { profile: { allergies: 'celery' } })[0].waiterAskOriginal, /^Ich bin allergisch/);
});

it('knows the user’s own foods, but does not take a restaurant’s dish for their recipe', () => {
  const ownFoods = [
    { ownId: 'own:yuzu', name: 'Yuzu' },
    { ownId: 'own:goulash', name: 'Goulash', ingredients: [{ foodId: 'beef' }] },
  ];
  const cards = rate('en', ['Chicken | with yuzu', 'Goulash | from Szeged'], { ownFoods, ...reactingTo('own:yuzu') });
  assert.deepEqual(
    cards.map(({ verdict }) => verdict),
    ['avoid', 'avoid'],
  );
  assert.match(cards.find(({ name }) => name === 'Chicken').reason, /To avoid: Yuzu/);
});

it('rates a stored scan by today’s tolerances, also one that 1.0 stored', () => {
  const today = contextSchema.parse(reactingTo('broccoli'));
  const again = (dishes) =>
    rateAgain({ language: 'en', dishes }, today).map((d) => `${d.index} ${d.name}: ${d.verdict}`);
  const stored = JSON.parse(JSON.stringify(rate('en', ['Broccoli', 'Rice'])));
  assert.deepEqual(again(stored), ['1 Rice: safe', '0 Broccoli: avoid']);

  const old = (name, verdict, foodIds) => ({ name, original: name, verdict, reason: '', waiterAsk: '', foodIds });
  assert.deepEqual(
    again([old('Broccoli', 'safe', ['broccoli']), old('Rice', 'avoid', ['rice']), old('?', 'unknown', [])]),
    ['0 Broccoli: avoid', '1 Rice: avoid', '2 ?: unknown'],
  );
});
