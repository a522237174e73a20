import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { emptyDay, isLoggedDay } from '#core/journal/days.js';
import { FactorsCard } from '@/features/factors';
import { MealsCard, useMealHabits } from '@/features/meals';
import { MedicinesCard, PlanOffer } from '@/features/medicines';
import { AppText, Spinner } from '@/shared/components';
import { useProfile } from '@/storage';
import { useRecentDays, useSymptomChoices } from '../hooks/useHabits';
import { CycleCard } from './CycleCard';
import { MeasureCards } from './MeasureCards';
import { SymptomsCard } from './SymptomsCard';
import { TodayLinks } from './TodayLinks';

/** The cards of one day. Each takes only its own part of the day, so a tap redraws one card. */
export function DayCards({ date, newEntryDate, today, days }) {
  const { t } = useTranslation('terms');
  const habits = useMealHabits(today);
  const recentDays = useRecentDays(today);
  const choices = useSymptomChoices(today);
  const profile = useProfile();
  if (!days || !habits || !recentDays || !choices || !profile) return <Spinner />;

  const dayOn = (wanted) => days.find((day) => day.date === wanted) ?? emptyDay(wanted);
  const day = dayOn(date);
  const canAdd = date <= today;
  if (!canAdd && !isLoggedDay(day)) return null;
  return (
    <>
      <MealsCard
        date={date}
        newEntryDate={newEntryDate}
        meals={day.meals}
        mealsBefore={dayOn(shiftDate(date, -1)).meals}
        known={habits}
        isLogged={isLoggedDay(day)}
        canAdd={canAdd}
      />
      <MedicinesCard day={day} />
      <SymptomsCard
        key={date}
        date={date}
        newEntryDate={newEntryDate}
        symptoms={day.symptoms}
        noSymptoms={day.log.noSymptoms === true}
        choices={choices}
        isToday={newEntryDate === today}
        canAdd={canAdd}
      />
      <MeasureCards day={day} recentDays={recentDays} />
      {(profile.tracksCycle || day.log.menstruating) && (
        <CycleCard date={date} menstruating={day.log.menstruating === true} typedDay={day.log.cycleDay} />
      )}
      <FactorsCard day={day} />
      <PlanOffer />
      <TodayLinks />
      <AppText variant="small" tone="muted" centered>
        {t('disclaimer')}
      </AppText>
    </>
  );
}
