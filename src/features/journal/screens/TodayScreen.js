import { useNavigation } from '@react-navigation/native';
import ScanText from 'lucide-react-native/icons/scan-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Fragment, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysBetween, shiftDate } from '#core/dates.js';
import { emptyDay } from '#core/days.js';
import { TrialBanner } from '@/features/account';
import { FactorsCard } from '@/features/factors';
import { SyncBadge } from '@/features/syncStatus';
import { ActionButton, AppText, Callout, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useDayName, useGo, useRouteDate } from '@/shared/hooks';
import { useDays, useProfile } from '@/storage';
import { AddMealCard } from '../components/AddMealCard';
import { CycleCard } from '../components/CycleCard';
import { DayPager } from '../components/DayPager';
import { MealsCard } from '../components/MealsCard';
import { MeasureCards } from '../components/MeasureCards';
import { SymptomsCard } from '../components/SymptomsCard';
import { UnfinishedEntries } from '../components/UnfinishedEntries';
import { useHabits, useSymptomChoices } from '../hooks/useHabits';
import { useLastReachableDate } from '../hooks/useLastReachableDate';

/** A day left open overnight must not take the next morning's entries. */
function useReturnToNewDay(today) {
  const navigation = useNavigation();
  const shownOn = useRef(today);
  useEffect(() => {
    if (shownOn.current !== today) navigation.setParams({ date: undefined });
    shownOn.current = today;
  }, [today, navigation]);
}

export function TodayScreen({ navigation }) {
  const { t } = useTranslation('journal');
  const go = useGo();
  const dayName = useDayName();
  const { today, date: asked } = useRouteDate();
  const lastDate = useLastReachableDate(today);
  const date = asked > lastDate ? today : asked;
  useReturnToNewDay(today);

  // One read serves the strip, the day and the day before it, so paging within a week shows at once.
  const weekEnd = shiftDate(today, 7 * Math.ceil(daysBetween(today, date) / 7));
  const days = useDays(shiftDate(weekEnd, -7), weekEnd);
  const habits = useHabits(today);
  const choices = useSymptomChoices(today);
  const profile = useProfile();

  const dayOn = (wanted) => days.find((day) => day.date === wanted) ?? emptyDay(wanted);
  const day = days && habits && choices && profile && dayOn(date);
  const canAdd = date <= today;
  const show = (next) => navigation.setParams({ date: next === today ? undefined : next });
  const action =
    date === today ? (
      <ActionButton variant="quiet" label={t('settings')} onPress={() => go('Settings')} />
    ) : (
      <ActionButton variant="link" label={t('common:today')} spoken={t('backToToday')} onPress={() => show(today)} />
    );

  return (
    <Page title={dayName(date, 'dayMonth')} action={action}>
      <View style={styles.badge}>
        <SyncBadge />
      </View>
      <TrialBanner />
      <DayPager {...{ date, today, lastDate, weekEnd, days }} onChange={show} />
      <UnfinishedEntries />
      {canAdd ? <AddMealCard date={date} /> : <Callout text={t('common:dayAhead')} />}
      {day ? (
        <Fragment key={date}>
          <MealsCard day={day} dayBefore={dayOn(shiftDate(date, -1))} habits={habits.meals} canAdd={canAdd} />
          <SymptomsCard day={day} choices={choices} isToday={date === today} canAdd={canAdd} />
          <MeasureCards day={day} recentDays={habits.days} />
          {(profile.tracksCycle || day.log.menstruating) && <CycleCard day={day} />}
          <FactorsCard day={day} />
          <RowGroup>
            <ListRow
              icon={ScanText}
              title={t('scanMenu')}
              subtitle={t('scanMenuHint')}
              onPress={() => go('MenuScan')}
            />
            <ListRow
              icon={Stethoscope}
              title={t('doctorPrep')}
              subtitle={t('doctorPrepHint')}
              onPress={() => go('DoctorPrep')}
            />
          </RowGroup>
          <AppText variant="caption" tone="muted" centered>
            {t('terms:disclaimer')}
          </AppText>
        </Fragment>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

// The badge reads as the title's second line; its touch target is taller than it looks.
const styles = StyleSheet.create({ badge: { marginTop: -16, marginBottom: -12 } });
