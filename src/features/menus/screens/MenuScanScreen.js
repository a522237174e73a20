import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/features/subscription';
import { ActionButton, Page, Panel, Progress, Spinner } from '@/shared/components';
import { useSyncStatus } from '@/sync';
import { PhotoChoice } from '../components/PhotoChoice';
import { RankedDishes } from '../components/RankedDishes';
import { useScan } from '../hooks/useScan';

export function MenuScanScreen() {
  const { t } = useTranslation('menus');
  const { online } = useSyncStatus();
  const scan = useScan();
  const { stage, result } = scan;
  return (
    <Page
      back
      title={t('title')}
      subtitle={stage === 'done' && t('found', { count: result.dishes.length })}
      action={stage === 'done' && <ActionButton variant="link" label={t('newScan')} onPress={scan.reset} />}
    >
      <PaidGate feature="menuScan">
        {stage === 'loading' && <Spinner />}
        {stage === 'start' && (
          <PhotoChoice
            online={online}
            problem={scan.problem}
            error={scan.error}
            onChoose={scan.start}
            onResend={scan.resend}
          />
        )}
        {stage === 'sending' && (
          <Panel title={t('sending.title')}>
            <Progress label={t('sending.text')} fraction={scan.fraction} />
          </Panel>
        )}
        {stage === 'reading' && (
          <Panel title={t('reading.title')}>
            <Progress label={t(online ? 'reading.text' : 'reading.offline')} />
            <ActionButton variant="quiet" label={t('common:cancel')} onPress={scan.reset} />
          </Panel>
        )}
        {stage === 'done' && <RankedDishes result={result} mealIds={scan.mealIds} rememberMeal={scan.rememberMeal} />}
      </PaidGate>
    </Page>
  );
}
