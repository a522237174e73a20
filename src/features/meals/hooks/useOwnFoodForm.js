import { useTranslation } from 'react-i18next';
import { nameProblem, ownFoodChanges, plainIngredients } from '#core/meals/ownFoodChanges.js';
import { foodsKey } from '#core/meals/habits.js';
import { MAX_INGREDIENTS } from '#core/schema/meals.js';
import { useFormats } from '@/shared/hooks';
import { useEditor, useStore } from '@/storage';
import { readItemsNaming } from '@/storage/queries/meals';
import { usePlate } from './usePlate';

const BLANK = { name: '', items: [], typed: '', mealType: null };

const draftOf = ({ ownId, name, ingredients, mealType }) => ({
  ...BLANK,
  ownId,
  name,
  items: ingredients ?? [],
  mealType,
});

/** All that the editor of an own food shows and does. `food` is the stored one, and `start` fills in a new one. */
export function useOwnFoodForm({ food, start, personal }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const store = useStore();
  const firstDraft = () => (food ? draftOf(food) : { ...BLANK, ...start });
  const { draft, update, finish, onDiscard } = useEditor({ ownId: food?.ownId }, firstDraft, { isNew: !food });
  const plate = usePlate(draft, update, personal);
  if (!draft) return {};

  const { ownFoods } = personal;
  const problem = nameProblem(draft.name, draft.ownId, ownFoods, locale);
  const nameError = problem && t(`own.nameProblem.${problem}`);
  const isTooLong = plainIngredients(plate.whole().items, ownFoods).length > MAX_INGREDIENTS;

  async function save() {
    const eaten = food ? await readItemsNaming(store, food.ownId, personal) : [];
    finish(ownFoodChanges(plate.whole(), ownFoods, eaten), {
      undoable: t('journal:saved', { name: draft.name.trim() }),
    });
  }

  return {
    draft,
    update,
    plate,
    nameError: problem === 'empty' ? null : nameError,
    isNewRecipe:
      food?.ingredients?.length > 0 && (plate.isTyping || foodsKey(food.ingredients) !== foodsKey(draft.items)),
    footer: {
      blocker: nameError ?? plate.error ?? (isTooLong && t('own.tooMany', { limit: MAX_INGREDIENTS })),
      onSave: save,
      onDiscard,
    },
  };
}
