import { contextSchema } from '#core/assistant/context.js';
import { rateDishes } from '#core/menus/rateDishes.js';
import { readDish } from '#core/menus/readDish.js';

/** A scan's dishes with no photo. Each is "title | description | heading". */
export function rate(language, dishes, context = {}, reading = {}) {
  const read = dishes
    .map((dish) => dish.split(' | '))
    .map(([title, description, heading]) => ({ ...readDish({ title, description, heading }, language), ...reading }));
  return rateDishes({ language, dishes: read }, contextSchema.parse(context));
}

export const reactingTo = (...foodIds) => ({ tolerances: foodIds.map((foodId) => ({ foodId, verdict: 'reaction' })) });
