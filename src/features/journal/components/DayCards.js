import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '#core/basics/dates.js';
import { bleedingOf } from '#core/journal/cycle.js';
import { emptyDay, isLoggedDay } from '#core/journal/days.js';
import { lastAnsweredDays } from '#core/journal/repeatSymptoms.js';
import { FactorsCard } from '@/features/factors';
import { MealsCard } from '@/features/meals';
import { MedicinesCard, PlanOffer } from '@/features/medicines';
import { PhaseLine } from '@/features/phases';
import { DayCheckIns } from '@/features/reintroductions';
import { afterStart, noteTodayDrawn } from '@/shared/afterStart';
import { AppText, Spinner } from '@/shared/components';
import { prepareLaterCode } from '@/shared/laterCode';
import { useDayReads } from '../hooks/useDayReads';
import { CycleCard } from './CycleCard';
import { MeasureCards } from './MeasureCards';
import { SevenDays } from './SevenDays';
import { SymptomsCard } from './SymptomsCard';
import { TodayLinks } from './TodayLinks';

/** The cards of one day. Each takes only its own part of the day, so a tap redraws one card. */
export function DayCards({ date, newEntryDate, today, lastDate, onChange }) {
  const { t } = useTranslation('terms');
  const reads = useDayReads(date, today);
  const isRead = Boolean(reads);
  // What follows the factors is out of sight at first, so it is drawn after them.
  const [drawsRest, setDrawsRest] = useState(false);
  useEffect(() => afterStart(() => setDrawsRest(true)), []);
  const week = useDeferredValue(reads?.days);
  useEffect(() => prepareLaterCode(['SymptomEditor', 'DayEditor']), []);
  useEffect(() => {
    if (isRead) noteTodayDrawn();
  }, [isRead]);
  if (!isRead) return <Spinner />;

  const { weekEnd, days, habits, nights, stillGoing, choices, profile } = reads;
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
      {drawsRest && (
        <>
          {(profile.tracksCycle || bleeding) && <CycleCard date={date} bleeding={bleeding} />}
          <PlanOffer />
          <PhaseLine date={date} />
          <SevenDays {...{ date, lastDate, weekEnd, onChange }} days={week ?? days} />
          <TodayLinks />
          <AppText variant="small" tone="muted" centered>
            {t('disclaimer')}
          </AppText>
        </>
      )}
    </>
  );
}
