import { useTranslation } from 'react-i18next';
import { removeRow } from '#core/sync/changes.js';
import { shiftDate } from '#core/basics/dates.js';
import { itemKey } from '#core/foods/index.js';
import { mealChanges } from '#core/journal/entryChanges.js';
import { guessMealTime, guessMealType, leftoversFor, mealsToRepeat } from '#core/journal/mealHabits.js';
import { dateOfEntry, isFormerNow, timeNowOn } from '#core/journal/timeOfDay.js';
import { itemsFromNames, mealWith, splitTypedFoods } from '#core/journal/typedFoods.js';
import { fieldProblem } from '#core/schema/validate.js';
import { FRESHNESS, MEAL_TYPES } from '#core/schema/choices.js';
import { ChoiceGroup, ClosedEditor, EditorFooter, Field, SheetPage } from '@/shared/components';
import { useDayName, useFormats, useProblemText, useRouteDate, useTimeNowOn } from '@/shared/hooks';
import { useDay, useEditor } from '@/storage';
import { ChosenFoods } from '../components/ChosenFoods';
import { FamiliarFoods, FoodSearch } from '../components/FoodPicker';
import { RepeatMealRow } from '../components/RepeatMealRow';
import { WhenPicker } from '../components/WhenPicker';
import { useFoodUse, useHabits } from '../hooks/useHabits';
import { useOtherDayText } from '../hooks/useOtherDayText';
import { useStoredEntry } from '../hooks/useStoredEntry';
import { useTimeText } from '../hooks/useTimeText';

const MEALS_TO_REPEAT = 3;

export function MealEditor({ route: { params: { mealId, food } = {} } }) {
  const { t } = useTranslation('journal');
  const { date, today } = useRouteDate();
  const day = useDay(date);
  const dayBefore = useDay(shiftDate(date, -1));
  const habits = useHabits(today);
  const foodUse = useFoodUse();
  const stored = useStoredEntry('Meal', mealId);
  if (!day || !dayBefore || !habits || !foodUse || stored === undefined) return null;
  if (!mealId && date > today) return <ClosedEditor title={t('meal.add')} reason="dayAhead" />;
  return <MealForm {...{ day, dayBefore, foodUse, mealId, stored, food }} habits={habits.meals} />;
}

function firstDraft({ day, habits, mealId, food }, locale) {
  const opened = day.meals.find((meal) => meal.id === mealId);
  if (opened) return { ...opened, opened, typed: '', timeChosen: true };
  const timeNow = timeNowOn(day.date);
  const type = guessMealType(day.meals, timeNow);
  const when = guessMealTime(type, habits, timeNow);
  return mealWith({ type, ...when, items: [], typed: '' }, itemsFromNames(splitTypedFoods(food ?? ''), locale));
}

const isBlank = ({ items, typed, note }) => items.length === 0 && !typed && !note;

function MealForm(props) {
  const { day, dayBefore, habits, foodUse, mealId, stored, food } = props;
  const { t } = useTranslation('journal');
  const { locale } = useFormats();
  const dayName = useDayName();
  const timeText = useTimeText();
  const problemText = useProblemText();
  const { date } = day;
  const otherDayText = useOtherDayText(date);
  const timeNow = useTimeNowOn(date);
  const { draft, update, finish, onDiscard } = useEditor({ date, mealId, food }, () => firstDraft(props, locale), {
    isNew: !mealId,
    isOutdated: (meal) => isBlank(meal) && isFormerNow(meal, timeNow),
  });
  if (!draft) return null;
  if (mealId && !draft.opened) return <ClosedEditor title={t('meal.edit')} reason="entryGone" />;

  const typedNames = splitTypedFoods(draft.typed);
  const typedError = problemText(typedNames.map((name) => fieldProblem('MealItem', 'freeText', name)).find(Boolean));
  const noteError = problemText(fieldProblem('Meal', 'note', draft.note ?? null));
  const isEmpty = draft.items.length + typedNames.length === 0;

  const setItems = (change) => update((current) => ({ ...current, items: change(current.items) }));
  const add = (added) => update((current) => ({ ...mealWith(current, added), typed: '' }));
  const isSame = (a, b) => (a.id ?? itemKey(a)) === (b.id ?? itemKey(b));
  const remove = (item) => setItems((items) => items.filter((other) => !isSame(other, item)));
  const setAmount = (item, amount) =>
    setItems((items) => items.map((other) => (isSame(other, item) ? { ...other, amount } : other)));

  const offers = [
    ...mealsToRepeat(draft.type, habits, dayBefore.meals, MEALS_TO_REPEAT),
    ...leftoversFor(draft.type, [...dayBefore.meals, ...day.meals.filter((meal) => meal.time < draft.time)]),
  ];

  function repeat(meal) {
    add(meal.items);
    if (meal.leftovers) update({ freshness: 'leftover' });
  }

  const guessTime = (type, on) => !draft.timeChosen && guessMealTime(type, habits, timeNowOn(on));
  const chooseType = (type) => update({ type, ...guessTime(type, draft.movedTo ?? date) });
  const chooseWhen = (when) =>
    update(when.movedTo ? { ...guessTime(draft.type, when.movedTo), ...when } : { ...when, timeChosen: true });

  function save() {
    // What is still in the search field counts too. A meal deleted elsewhere meanwhile is saved as a new one.
    const meal = mealWith(draft, itemsFromNames(typedNames, locale));
    const undoable = otherDayText(t(`terms:mealType.${draft.type}`), draft);
    finish(mealChanges(date, meal, stored && draft.opened, stored), { undoable });
  }

  const erase = () =>
    finish([removeRow('Meal', mealId)], { undoable: t('deleted', { name: t(`terms:mealType.${stored.type}`) }) });
  const options = (values, terms) => values.map((value) => ({ value, label: t(`terms:${terms}.${value}`) }));
  const blocker = isEmpty ? t('meal.needsFood') : (typedError ?? (noteError && `${t('meal.note')}: ${noteError}`));

  return (
    <SheetPage
      tall
      title={t(mealId ? 'meal.edit' : 'meal.add')}
      subtitle={`${dayName(dateOfEntry(date, draft))} · ${t(`terms:mealType.${draft.type}`)} · ${timeText(draft.time, draft.approximate)}`}
      footer={<EditorFooter onDiscard={onDiscard} blocker={blocker} onSave={save} onDelete={stored && erase} />}
    >
      <FoodSearch
        typed={draft.typed}
        error={typedError}
        foodUse={foodUse}
        onType={(typed) => update({ typed })}
        onAdd={add}
      />
      {!mealId && typedNames.length === 0 && (
        <FamiliarFoods foodUse={foodUse} items={draft.items} onAdd={add} onRemove={remove} />
      )}
      {isEmpty &&
        offers.map((meal) => (
          <RepeatMealRow
            key={meal.key}
            type={draft.type}
            meal={meal}
            isToday={timeNow !== null}
            onPress={() => repeat(meal)}
          />
        ))}
      <ChosenFoods items={draft.items} onAmount={setAmount} onRemove={remove} />
      <ChoiceGroup
        clearable
        even
        label={t('meal.freshness')}
        tone="meals"
        options={options(FRESHNESS, 'freshness')}
        value={draft.freshness}
        onChange={(freshness) => update({ freshness })}
      />
      <ChoiceGroup
        even
        label={t('meal.type')}
        tone="meals"
        options={options(MEAL_TYPES, 'mealType')}
        value={draft.type}
        onChange={chooseType}
      />
      <WhenPicker
        label={t('meal.when')}
        timeLabel={t('meal.time')}
        tone="meals"
        date={date}
        when={draft}
        onChange={chooseWhen}
      />
      <Field
        multiline
        label={t('meal.note')}
        value={draft.note}
        error={noteError}
        onChangeText={(note) => update({ note })}
      />
    </SheetPage>
  );
}
