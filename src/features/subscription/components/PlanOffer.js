import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCall, useSession } from '@/features/account';
import { errorCodeOf } from '@/shared/api';
import { ActionButton, Callout, CheckRow, RowGroup, Section, Spinner } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { space } from '@/shared/theme';
import { useBilling } from '../hooks/useBilling';
import { useOffers } from '../hooks/useOffers';
import { SaleTerms } from './SaleTerms';

// These ask the user to wait or to act, so they stay on the screen.
const LASTING = ['pending', 'unconfirmed', 'lapsed'];

export function PlanOffer() {
  const { t } = useTranslation('subscription');
  const { stores } = useSession().account;
  const billing = useBilling();
  if (billing) return <Checkout billing={billing} />;
  if (!stores) return <Callout title={t('paywall.noStore.title')} text={t('paywall.noStore.text')} />;
  const phone = t(`paywall.elsewhere.${stores.length > 1 ? 'either' : stores[0]}`);
  return <Callout title={phone} text={t('paywall.elsewhere.text')} />;
}

function Checkout({ billing }) {
  const { t } = useTranslation('subscription');
  const { offers, failed, retry } = useOffers(billing);
  const { run, busy, failure, error } = useCall();
  const [chosen, choose] = useState();
  const [lasting, setLasting] = useState();
  const plan = chosen ?? offers?.[0].plan;

  const attempt = (task) =>
    run(async () => {
      setLasting(undefined);
      const outcome = await task();
      if (LASTING.includes(outcome)) setLasting(outcome);
      else if (outcome !== 'cancelled') showNotice({ message: t(`paywall.${outcome}`) });
    });

  return (
    <Section title={t('paywall.choosePlan')}>
      {!offers && !failed && <Spinner />}
      {failed && (
        <>
          <Callout tone="warning" text={t('paywall.noPrices')} />
          <ActionButton variant="secondary" label={t('paywall.loadPrices')} onPress={retry} />
        </>
      )}
      {offers && (
        <RowGroup role="radiogroup" aria-label={t('paywall.choosePlan')}>
          {offers.map(({ plan: option, price }) => (
            <CheckRow
              key={option}
              role="radio"
              title={t(`paywall.plan.${option}`)}
              subtitle={t(`paywall.${price ? 'price' : 'renewal'}.${option}`, { price })}
              checked={option === plan}
              onChange={() => choose(option)}
            />
          ))}
        </RowGroup>
      )}
      {lasting && <Callout text={t(`paywall.${lasting}`)} />}
      {failure && <Callout tone="danger" text={t(`failure.${errorCodeOf(failure)}`, error)} />}
      {offers && (
        <ActionButton
          label={t('paywall.subscribe')}
          busy={busy}
          style={styles.subscribe}
          onPress={() => attempt(() => billing.buy(plan))}
        />
      )}
      <ActionButton
        variant="link"
        label={t('paywall.restore')}
        disabled={busy}
        onPress={() => attempt(billing.restore)}
      />
      <SaleTerms seller={billing.name} />
    </Section>
  );
}

const styles = StyleSheet.create({ subscribe: { marginTop: space.sm } });
