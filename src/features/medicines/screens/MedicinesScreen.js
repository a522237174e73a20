import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { isMedicine } from '#core/factors/catalogue.js';
import { byField } from '#core/journal/days.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, EmptyNote, Page, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { PlanPanel } from '../components/PlanPanel';
import { useMedicines } from '../hooks/useMedicines';

export function MedicinesScreen() {
  const { t, journal } = useMedicines();
  const go = useGo();
  const medicines = journal?.factors
    .filter((factor) => isMedicine(factor) && !factor.archived)
    .sort(byField('position'));
  const add = () => go('NewFactor', { kind: 'medicine', taken: 'scheduled' });
  return (
    <Page
      back
      title={t('list.title')}
      subtitle={t('list.intro')}
      footer={<ActionButton icon={Plus} label={t('add')} onPress={add} />}
    >
      <UnsavedEdits of="MedicinePlan" />
      {!medicines && <Spinner />}
      {medicines?.length === 0 && <EmptyNote icon={Pill} title={t('list.empty')} text={t('list.emptyText')} />}
      {medicines?.map((factor) => (
        <PlanPanel key={factor.id} brief factor={factor} />
      ))}
    </Page>
  );
}
