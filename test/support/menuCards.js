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

/** A page as OCR gives it. Each line is `[text, its distance from the line above, its size]`, and ~ ends an unsure word. */
export function pageRows(lines) {
  let baseline = 0;
  return lines.map(([line, pitch = 70, size = 24]) => {
    baseline += pitch;
    return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const [left, right] = [index, index + text.length].map((letters) => (letters * size) / 2);
      return { text: text.replace('~', ''), confidence: text.endsWith('~') ? 40 : 95, left, right, baseline, size };
    });
  });
}
