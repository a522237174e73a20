import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { aboutNow, dateOfEntry, isFormerNow, timeNowOn } from '#core/journal/timeOfDay.js';
import { itemsFromNames, mealWith, splitTypedFoods } from '#core/journal/typedFoods.js';
import { foodsOf, guessMealTime, guessMealType } from '#core/meals/habits.js';
import { mealChanges } from '#core/meals/mealChanges.js';
import { leftoversFor, offersFor } from '#core/meals/offers.js';
import { withRecipes } from '#core/meals/ownFoods.js';
import { fieldProblem } from '#core/schema/validate.js';
import { removeRow } from '#core/sync/changes.js';
import { useOtherDayText } from '@/features/entries';
import { useMealDoses } from '@/features/medicines';
import { useFormats, useProblemText, useTimeNowOn, useToday } from '@/shared/hooks';
import { useEditor } from '@/storage';
import { useKeepAsOwn } from './useKeepAsOwn';
import { usePlate } from './usePlate';

const MEALS_OFFERED = 3;

function firstDraft({ day, habits, personal, mealId, food, repeated }, locale) {
  const opened = day.meals.find((meal) => meal.id === mealId);
  if (opened) return { ...opened, opened, typed: '', timeChosen: true };
  const timeNow = timeNowOn(day.date);
  const type = guessMealType(day.meals, timeNow);
  const items = repeated
    ? foodsOf(repeated)
    : itemsFromNames(splitTypedFoods(food ?? '', locale), locale, personal.own);
  return mealWith(
    { type, ...guessMealTime(type, habits, timeNow, { logged: day.meals }), items: [], typed: '' },
    items,
  );
}

const isBlank = ({ items, typed, note }) => items.length === 0 && !typed && !note;

/** All that the meal editor shows and does. Its `draft` is undefined until it has been read. */
export function useMealForm(given) {
  const { day, dayBefore, habits, personal, mealId, stored, food, repeated } = given;
  const { date } = day;
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const navigation = useNavigation();
  const problemText = useProblemText();
  const otherDayText = useOtherDayText(date);
  const keepAsOwn = useKeepAsOwn();
  const today = useToday();
  const timeNow = useTimeNowOn(date);
  const params = { date, mealId, food, again: repeated?.id };
  const { draft, update, finish, onDiscard } = useEditor(params, () => firstDraft(given, locale), {
    isNew: !mealId,
    isOutdated: (meal) => isBlank(meal) && isFormerNow(meal, timeNow),
  });
  const plate = usePlate(draft, update, personal);
  const doses = useMealDoses(draft ? dateOfEntry(date, draft) : date, draft);
  if (!draft) return {};

  const name = t(`terms:mealType.${draft.type}`);
  const noteError = problemText(fieldProblem('Meal', 'note', draft.note ?? null));

  /** Until the user chooses a time, it follows the type and the day. A day that they chose stays. */
  function guessedTime({ type = draft.type, movedTo = draft.movedTo, time }) {
    if (draft.timeChosen) return {};
    const clock = timeNowOn(movedTo ?? date);
    const guess = guessMealTime(type, habits, clock, { ownTime: time, logged: movedTo ? [] : day.meals });
    return movedTo && guess.lastNight ? aboutNow(clock) : guess;
  }

  const known = { habits, mealsBefore: dayBefore.meals, ownFoods: personal.ownFoods };
  const offers = [
    ...offersFor(draft.type, known).slice(0, MEALS_OFFERED),
    ...leftoversFor(draft.type, [...dayBefore.meals, ...day.meals.filter((meal) => meal.time < draft.time)]),
  ];

  function save() {
    const meal = plate.whole();
    const items = withRecipes(meal.items, personal.ownFoods);
    const undoable = otherDayText(name, draft) ?? (repeated ? t('addedToday', { name }) : undefined);
    // A meal that was deleted elsewhere meanwhile is saved as a new one.
    finish([...mealChanges(date, { ...meal, items }, stored && draft.opened, stored), ...doses.changes], { undoable });
  }

  return {
    draft,
    update,
    plate,
    doses,
    noteError,
    isToday: timeNow !== null,
    offers: plate.isEmpty ? offers.map((offer) => ({ ...offer, when: { ...draft, ...guessedTime(offer) } })) : [],
    accept: (offer) =>
      update({ items: offer.items, freshness: offer.freshness ?? draft.freshness, ...guessedTime(offer) }),
    chooseType: (type) => update({ type, ...guessedTime({ type }) }),
    chooseWhen: (when) => update(when.movedTo ? { ...guessedTime(when), ...when } : { ...when, timeChosen: true }),
    keepAsDish: () => keepAsOwn({ items: plate.whole().items, mealType: draft.type }),
    logAgain: () => navigation.replace('MealEditor', { date: today, again: mealId }),
    footer: {
      blocker: plate.isEmpty ? t('needsFood') : (plate.error ?? (noteError && `${t('note')}: ${noteError}`)),
      onSave: save,
      onDelete: stored && (() => finish([removeRow('Meal', mealId)], { undoable: t('journal:deleted', { name }) })),
      onDiscard,
    },
  };
}
