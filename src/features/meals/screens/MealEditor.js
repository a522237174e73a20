import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { dateOfEntry } from '#core/journal/timeOfDay.js';
import { FRESHNESS, MEAL_TYPES } from '#core/schema/choices.js';
import { WhenPicker, useStoredEntry, useTimeText } from '@/features/entries';
import { MealDoseChips } from '@/features/medicines';
import { ActionButton, ClosedEditor, Cluster, EditorFooter, Field, SheetPage } from '@/shared/components';
import { useDayName, useRouteDate } from '@/shared/hooks';
import { useDay, usePersonalFoods } from '@/storage';
import { ChosenFoods } from '../components/ChosenFoods';
import { FoodChips } from '../components/FoodChips';
import { FoodSearch } from '../components/FoodSearch';
import { OfferRow } from '../components/OfferRow';
import { PlateSummary } from '../components/PlateSummary';
import { TermChoice } from '../components/TermChoice';
import { useMealForm } from '../hooks/useMealForm';
import { useEarlierMeals, useMealHabits } from '../hooks/useMealHabits';

/** Edits the meal `mealId`, or begins a new one: with the typed `food`, or with the foods of the meal `again`. */
export function MealEditor({ route: { params: { mealId, food, again } = {} } }) {
  const { t } = useTranslation('meals');
  const { date, today } = useRouteDate();
  const day = useDay(date);
  const dayBefore = useDay(shiftDate(date, -1));
  const habits = useMealHabits(today)?.habits;
  const earlier = useEarlierMeals(today);
  const personal = usePersonalFoods();
  const entry = useStoredEntry('Meal', mealId ?? again);
  const todays = date === today ? day?.meals : undefined;
  const meals = useMemo(() => earlier && [...[...(todays ?? [])].reverse(), ...earlier], [todays, earlier]);
  if (!day || !dayBefore || !habits || !meals || !personal || entry === undefined) return null;
  if (!mealId && date > today) return <ClosedEditor title={t('add')} reason="dayAhead" />;
  const [stored, repeated] = mealId ? [entry, null] : [null, entry];
  return <MealForm {...{ day, dayBefore, habits, meals, personal, mealId, stored, repeated, food }} />;
}

function MealForm(props) {
  const { day, meals, personal, mealId, stored } = props;
  const { t } = useTranslation('meals');
  const dayName = useDayName();
  const timeText = useTimeText();
  const form = useMealForm(props);
  const { draft, update, plate } = form;
  if (!draft) return null;
  if (mealId && !draft.opened) return <ClosedEditor title={t('edit')} reason="entryGone" />;

  const hasChips = !mealId && !props.repeated && !props.food;
  const when = [
    dayName(dateOfEntry(day.date, draft)),
    t(`terms:mealType.${draft.type}`),
    timeText(draft.time, draft.approximate),
  ];
  const recap = hasChips && !form.footer.blocker && <PlateSummary items={draft.items} rate={personal.rate} />;
  const footer = <EditorFooter {...form.footer} />;
  return (
    <SheetPage tall title={t(mealId ? 'edit' : 'add')} subtitle={when.join(' · ')} recap={recap} footer={footer}>
      <TermChoice
        hideLabel
        label={t('type')}
        terms="mealType"
        values={MEAL_TYPES}
        value={draft.type}
        onChange={form.chooseType}
      />
      <FoodSearch plate={plate} meals={meals} personal={personal} />
      {hasChips && <FoodChips meal={draft} plate={plate} meals={meals} personal={personal} />}
      {form.offers.map((offer) => (
        <OfferRow
          key={offer.key}
          offer={offer}
          isToday={form.isToday}
          rate={personal.rate}
          onPress={() => form.accept(offer)}
        />
      ))}
      <ChosenFoods keepable label={t('chosen')} plate={plate} personal={personal} />
      <MealDoseChips {...form.doses} onChange={(doses) => update({ doses })} />
      {draft.items.length > 0 && (
        <Cluster>
          {stored && (
            <ActionButton compact variant="secondary" icon={Repeat} label={t('again')} onPress={form.logAgain} />
          )}
          <ActionButton
            compact
            variant="secondary"
            icon={BookmarkPlus}
            label={t('saveAsDish')}
            onPress={form.keepAsDish}
          />
        </Cluster>
      )}
      <TermChoice
        clearable
        label={t('freshness')}
        terms="freshness"
        values={FRESHNESS}
        value={draft.freshness}
        onChange={(freshness) => update({ freshness })}
      />
      <WhenPicker
        label={t('when')}
        timeLabel={t('time')}
        tone="meals"
        date={day.date}
        when={draft}
        onChange={form.chooseWhen}
      />
      <Field
        multiline
        label={t('note')}
        value={draft.note}
        error={form.noteError}
        onChangeText={(note) => update({ note })}
      />
    </SheetPage>
  );
}
