import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { bleedingOf } from '#core/journal/cycle.js';
import { emptyDay, isLoggedDay } from '#core/journal/days.js';
import { lastAnsweredDays } from '#core/journal/repeatSymptoms.js';
import { FactorsCard } from '@/features/factors';
import { MealsCard, useMealHabits } from '@/features/meals';
import { MedicinesCard, PlanOffer } from '@/features/medicines';
import { DayCheckIns } from '@/features/reintroductions';
import { noteTodayDrawn } from '@/shared/afterStart';
import { AppText, Spinner } from '@/shared/components';
import { prepareLaterCode } from '@/shared/laterCode';
import { useProfile, useRecords } from '@/storage';
import { useRecentNights, useStillGoing, useSymptomChoices } from '../hooks/useHabits';
import { CycleCard } from './CycleCard';
import { MeasureCards } from './MeasureCards';
import { SymptomsCard } from './SymptomsCard';
import { TodayLinks } from './TodayLinks';

/** The cards of one day, then `children`. Each takes only its own part of the day, so a tap redraws one card. */
export function DayCards({ date, newEntryDate, today, days, children }) {
  const { t } = useTranslation('terms');
  const habits = useMealHabits(today);
  const nights = useRecentNights(today);
  const stillGoing = useStillGoing(today);
  const choices = useSymptomChoices(today);
  const profile = useProfile();
  // The cards read these two themselves. Asked for here, they arrive with the rest, and the day is drawn once.
  const factors = useRecords('Factor');
  const plans = useRecords('MedicinePlan');
  const isRead = [days, habits, nights, stillGoing, choices, profile, factors, plans].every(Boolean);
  useEffect(() => prepareLaterCode(['SymptomEditor', 'DayEditor']), []);
  useEffect(() => {
    if (isRead) noteTodayDrawn();
  }, [isRead]);
  if (!isRead) return <Spinner />;

  const dayOn = (wanted) => days.find((day) => day.date === wanted) ?? emptyDay(wanted);
  const day = dayOn(date);
  const [last, before] = lastAnsweredDays(days, date);
  const bleeding = bleedingOf(day.log);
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
        symptoms={day.symptoms}
        carried={day.carried}
        noSymptoms={day.log.noSymptoms === true}
        {...{ date, newEntryDate, today, stillGoing, choices, last, before }}
      />
      <DayCheckIns day={day} />
      <MeasureCards day={day} nights={nights} />
      <FactorsCard day={day} />
      {(profile.tracksCycle || bleeding) && <CycleCard date={date} bleeding={bleeding} />}
      <PlanOffer />
      {children}
      <TodayLinks />
      <AppText variant="small" tone="muted" centered>
        {t('disclaimer')}
      </AppText>
    </>
  );
}
