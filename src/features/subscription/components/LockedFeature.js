import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { Callout, EmptyNote } from '@/shared/components';
import { PlanOffer } from './PlanOffer';

export function LockedFeature({ feature, note }) {
  const { t } = useTranslation('subscription');
  return (
    <>
      <EmptyNote
        icon={LockKeyhole}
        title={t(`paywall.locked.${feature}`)}
        text={`${t('paywall.unlocks')} ${t('paywall.alwaysFree')}`}
      />
      {typeof note === 'string' ? <Callout tone="warning" text={note} /> : note}
      <PlanOffer />
    </>
  );
}
