import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrialBanner } from '@/features/subscription';
import { UnsavedEdits } from '@/features/drafts';
import { BrowserAdvice } from '@/features/browser';
import { AddMealCard } from '@/features/meals';
import { PhaseLine } from '@/features/phases';
import { ReintroductionPrompt } from '@/features/reintroductions';
import { SyncBadge } from '@/features/syncStatus';
import { ActionButton, Callout, Cluster, Page } from '@/shared/components';
import { useDayName, useGo, useRouteDate } from '@/shared/hooks';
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
  const scroller = useRef(null);
  const dayInUse = useDayInUse();
  const { today, date: asked } = useRouteDate(dayInUse);
  const lastDate = useLastReachableDate(today);
  const date = asked > lastDate ? today : asked;
  // While the evening is held past midnight, a new meal or symptom is still one of now.
  const newEntryDate = date === dayInUse ? today : date;
  useReturnToNewDay(dayInUse);

  const show = useCallback(
    (next) => {
      navigation.setParams({ date: next === dayInUse ? undefined : next });
      scroller.current.scrollTo({ y: 0, animated: false });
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
    <Page dense title={dayName(date, 'dayMonth')} action={action} scrollRef={scroller}>
      <Cluster spread style={styles.standing}>
        <SyncBadge />
        <TrialBanner />
      </Cluster>
      <BrowserAdvice />
      <DayPager {...{ date, today, lastDate }} onChange={show} />
      <UnsavedEdits />
      {date === today && <ReintroductionPrompt />}
      <PhaseLine atTop date={date} />
      {date <= today ? <AddMealCard date={newEntryDate} /> : <Callout text={t('common:dayAhead')} />}
      <DayCards {...{ date, newEntryDate, today, lastDate }} onChange={show} />
    </Page>
  );
}

// It reads as the title's second line; its touch targets are taller than they look.
const styles = StyleSheet.create({ standing: { marginVertical: -8, rowGap: 0 } });
