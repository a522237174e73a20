import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCall } from '@/features/account';
import { ActionButton, AppText, Callout, CheckRow, RowGroup, Section } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { space } from '@/shared/theme';
import { useBilling } from '../hooks/useBilling';
import { PLANS } from '../services/localBilling';

export function PlanOffer() {
  const { t } = useTranslation('subscription');
  const billing = useBilling();
  const [plan, setPlan] = useState(PLANS[0]);
  const { run, busy, error } = useCall();

  if (!billing) return <Callout title={t('paywall.noStore.title')} text={t('paywall.noStore.text')} />;

  async function buy() {
    await billing.buy(plan);
    showNotice({ message: t('paywall.bought') });
  }

  async function restore() {
    showNotice({ message: t((await billing.restore()) ? 'paywall.restored' : 'paywall.nothingToRestore') });
  }

  return (
    <Section title={t('paywall.choosePlan')}>
      <RowGroup role="radiogroup" aria-label={t('paywall.choosePlan')}>
        {PLANS.map((option) => (
          <CheckRow
            key={option}
            role="radio"
            title={t(`paywall.plan.${option}`)}
            subtitle={t(`paywall.renewal.${option}`)}
            checked={option === plan}
            onChange={() => setPlan(option)}
          />
        ))}
      </RowGroup>
      {error ? <Callout tone="danger" text={error} /> : null}
      <ActionButton label={t('paywall.subscribe')} busy={busy} style={styles.subscribe} onPress={() => run(buy)} />
      <ActionButton variant="link" label={t('paywall.restore')} disabled={busy} onPress={() => run(restore)} />
      <AppText variant="small" tone="muted" centered>
        {t('paywall.noCharge')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({ subscribe: { marginTop: space.sm } });
