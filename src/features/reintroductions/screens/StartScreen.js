import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newRowId } from '#core/sync/changes.js';
import { shiftDate } from '#core/basics/dates.js';
import { foodById } from '#core/foods/index.js';
import { isOwnId } from '#core/meals/ownFoods.js';
import { TRIAL_LENGTHS, arrangeTrials, startChanges } from '#core/reintroductions/index.js';
import { TestCautions } from '@/features/foods';
import { useFoodName } from '@/features/meals';
import { PaidGate } from '@/features/subscription';
import { ActionButton, AppText, Callout, ChoiceGroup, Page, Spinner } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { usePersonalFoods, useSave } from '@/storage';
import { ChooseFood } from '../components/ChooseFood';
import { useTrials } from '../hooks/useTrials';

// Someone who has already begun can enter the days so far. Even the shortest trial then still includes today.
const DAYS_AGO = [0, 1, 2];

export function StartScreen({ route: { params: { foodId } = {} } }) {
  const { t } = useTranslation('reintroductions');
  const nameOf = useFoodName();
  const known = isOwnId(foodId) || foodById(foodId);
  return (
    <Page back title={t('start.title')} subtitle={known && nameOf(foodId)}>
      <PaidGate feature="reintroductions">{known ? <StartForm foodId={foodId} /> : <ChooseFood />}</PaidGate>
    </Page>
  );
}

function StartForm({ foodId }) {
  const { t } = useTranslation('reintroductions');
  const nameOf = useFoodName();
  const navigation = useNavigation();
  const today = useToday();
  const save = useSave();
  const trials = useTrials();
  const personal = usePersonalFoods();
  // Fixed here, so that a double tap writes one trial.
  const [id] = useState(newRowId);
  const [days, setDays] = useState(TRIAL_LENGTHS[0]);
  const [daysAgo, setDaysAgo] = useState(0);
  if (!trials || !personal) return <Spinner />;

  const others = trials.filter((trial) => trial.id !== id);
  const { current } = arrangeTrials(others);
  const showTrials = () => navigation.popTo('Reintroductions');
  if (current) {
    return (
      <>
        <Callout
          tone="warning"
          title={t('start.blocked')}
          text={t('start.blockedHint', { food: nameOf(current.foodId) })}
        />
        <ActionButton label={t('start.openCurrent')} onPress={showTrials} />
      </>
    );
  }

  async function start() {
    if (await save(startChanges(others, { id, foodId, days, startDate: shiftDate(today, -daysAgo) }))) showTrials();
  }

  return (
    <>
      <TestCautions foodId={foodId} personal={personal} />
      <AppText>{t('start.how')}</AppText>
      <Callout tone="warning" title={t('start.warningTitle')} text={t('start.warning')} />
      <ChoiceGroup
        label={t('start.length')}
        options={TRIAL_LENGTHS.map((count) => ({
          value: count,
          label: String(count),
          spoken: t('start.days', { count }),
        }))}
        value={days}
        onChange={setDays}
      />
      <ChoiceGroup
        label={t('start.firstDay')}
        options={DAYS_AGO.map((value) => ({ value, label: t(`start.ago.${value}`) }))}
        value={daysAgo}
        onChange={setDaysAgo}
      />
      <ActionButton label={t('start.action')} onPress={start} />
    </>
  );
}
