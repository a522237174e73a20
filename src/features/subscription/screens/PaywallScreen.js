import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/features/account';
import { ActionButton, Callout, Cluster, ListRow, Page, Panel, RowGroup, Section } from '@/shared/components';
import { ManageLinks } from '../components/ManageLinks';
import { PlanOffer } from '../components/PlanOffer';
import { useBilling } from '../hooks/useBilling';
import { useEntitlement } from '../hooks/useEntitlement';
import { useStandingText } from '../hooks/useStandingText';

const INCLUDED = [
  { feature: 'assistant', icon: MessageCircle, tone: 'primary' },
  { feature: 'menuScan', icon: ScanText, tone: 'meals' },
  { feature: 'reports', icon: ChartLine, tone: 'sleep' },
  { feature: 'reintroductions', icon: FlaskConical, tone: 'stress' },
];

export function PaywallScreen() {
  const { t } = useTranslation('subscription');
  const { status } = useEntitlement();
  const settled = status === 'active' || status === 'free';
  return (
    <Page back title={t('paywall.title')}>
      <Panel
        icon={settled ? BadgeCheck : Hourglass}
        title={useStandingText()}
        summary={status === 'free' ? undefined : t('paywall.alwaysFree')}
      />
      <Section title={t('paywall.included')}>
        <RowGroup>
          {INCLUDED.map(({ feature, ...look }) => (
            <ListRow
              key={feature}
              {...look}
              title={t(`paywall.features.${feature}.title`)}
              subtitle={t(`paywall.features.${feature}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      {!settled && <PlanOffer />}
      {status !== 'trial' && <ManageLinks />}
      {status !== 'free' && <LocalStates />}
    </Page>
  );
}

function LocalStates() {
  const { t } = useTranslation('subscription');
  const billing = useBilling();
  const { run, error } = useCall();
  if (!billing?.flipTo) return null;
  return (
    <Section title={t('paywall.local.title')}>
      <Cluster>
        {['expired', 'trial'].map((state) => (
          <ActionButton
            key={state}
            compact
            variant="secondary"
            label={t(`paywall.local.${state}`)}
            onPress={() => run(() => billing.flipTo(state))}
          />
        ))}
      </Cluster>
      {error ? <Callout tone="danger" text={error} /> : null}
    </Section>
  );
}
