import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysBetween, shiftDate } from '#core/basics/dates.js';
import { TrialBanner } from '@/features/subscription';
import { UnsavedEdits } from '@/features/drafts';
import { BrowserAdvice } from '@/features/browser';
import { AddMealCard } from '@/features/meals';
import { ReintroductionPrompt } from '@/features/reintroductions';
import { SyncBadge } from '@/features/syncStatus';
import { ActionButton, Callout, Page } from '@/shared/components';
import { useDayName, useGo, useRouteDate } from '@/shared/hooks';
import { withdrawOffer } from '@/shared/notices';
import { useDays } from '@/storage';
import { DayCards } from '../components/DayCards';
import { DayPager } from '../components/DayPager';
import { useDayInUse } from '../hooks/useDayInUse';
import { useLastReachableDate } from '../hooks/useLastReachableDate';

/** A day left open overnight must not take the next morning's entries. */
function useReturnToNewDay(dayInUse) {
  const navigation = useNavigation();
  const shownOn = useRef(dayInUse);
  useEffect(() => {
    if (shownOn.current !== dayInUse) navigation.setParams({ date: undefined });
    shownOn.current = dayInUse;
  }, [dayInUse, navigation]);
}

export function TodayScreen({ navigation }) {
  const { t } = useTranslation('journal');
  const go = useGo();
  const dayName = useDayName();
  const dayInUse = useDayInUse();
  const { today, date: asked } = useRouteDate(dayInUse);
  const lastDate = useLastReachableDate(today);
  const date = asked > lastDate ? today : asked;
  // While the evening is held past midnight, a new meal or symptom is still one of now.
  const newEntryDate = date === dayInUse ? today : date;
  useReturnToNewDay(dayInUse);

  // One read serves the strip, the day and the day before it, so paging within a week shows at once.
  const weekEnd = shiftDate(today, 7 * Math.ceil(daysBetween(today, date) / 7));
  const days = useDays(shiftDate(weekEnd, -7), weekEnd);
  const show = useCallback(
    (next) => {
      withdrawOffer();
      navigation.setParams({ date: next === dayInUse ? undefined : next });
    },
    [navigation, dayInUse],
  );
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
      <BrowserAdvice />
      <DayPager {...{ date, today, lastDate, weekEnd, days }} onChange={show} />
      <UnsavedEdits />
      {date === today && <ReintroductionPrompt />}
      {date <= today ? <AddMealCard date={newEntryDate} /> : <Callout text={t('common:dayAhead')} />}
      <DayCards {...{ date, newEntryDate, today, days }} />
    </Page>
  );
}

// The badge reads as the title's second line; its touch target is taller than it looks.
const styles = StyleSheet.create({ badge: { marginTop: -16, marginBottom: -12 } });
