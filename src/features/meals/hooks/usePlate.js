import { itemKey } from '#core/foods/index.js';
import { itemsFromNames, mealWith, splitTypedFoods } from '#core/journal/typedFoods.js';
import { ownFoodNamed } from '#core/meals/ownFoods.js';
import { fieldProblem } from '#core/schema/validate.js';
import { useFormats, useProblemText } from '@/shared/hooks';

export const keyOnPlate = (item) => item.id ?? itemKey(item);

/** The foods of a draft with `items` and `typed`, which is a meal or a recipe, and the ways to change them. */
export function usePlate(draft, update, { own, ownFoods }) {
  const { locale } = useFormats();
  const problemText = useProblemText();
  const { items = [], typed = '' } = draft ?? {};
  // A dish's name may hold a comma.
  const names = ownFoodNamed(typed, ownFoods) ? [typed.trim()] : splitTypedFoods(typed, locale);
  const replace = (item, by) =>
    update((current) => ({
      ...current,
      items: current.items.flatMap((other) => (keyOnPlate(other) === keyOnPlate(item) ? by(other) : other)),
    }));
  return {
    items,
    typed,
    names,
    isTyping: names.length > 0,
    reword: (item, freeText) => replace(item, ({ amount }) => ({ foodId: null, freeText, amount })),
    isEmpty: items.length + names.length === 0,
    error: problemText(names.map((name) => fieldProblem('MealItem', 'freeText', name)).find(Boolean)),
    type: (text) => update({ typed: text }),
    add: (added) => update((current) => ({ ...mealWith(current, added), typed: '' })),
    remove: (item) => replace(item, () => []),
    setAmount: (item, amount) => replace(item, (other) => ({ ...other, amount })),
    /** The draft to save. What is still in the search field counts too. */
    whole: () => mealWith(draft, itemsFromNames(names, locale, own)),
  };
}
