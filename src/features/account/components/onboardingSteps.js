import Droplet from 'lucide-react-native/icons/droplet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TRIAL_DAYS } from '#core/account/entitlement.js';
import { CONDITIONS } from '#core/schema/choices.js';
import { FactorChoices } from '@/features/factors';
import { useReminderPermission } from '@/features/reminders';
import { ActionButton, AppText, Callout, CheckRow, RowGroup, Section, SwitchRow, TimeField } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useSession } from '../hooks/useSession';

const PARTS_OF_DAY = {
  morning: { icon: Sunrise, tone: 'meals' },
  midday: { icon: Sun, tone: 'energy' },
  evening: { icon: Moon, tone: 'sleep' },
};

export function ConditionStep({ answers: { conditions, consentedAt }, onChange }) {
  const { t } = useTranslation('account');
  const go = useGo();
  const choose = (condition, chosen) =>
    onChange({ conditions: CONDITIONS.filter((each) => (each === condition ? chosen : conditions.includes(each))) });
  return (
    <>
      <RowGroup role="group" aria-label={t('onboarding.condition.title')}>
        {CONDITIONS.map((condition) => (
          <CheckRow
            key={condition}
            title={t(`terms:condition.${condition}`)}
            subtitle={t(`onboarding.condition.${condition}`)}
            checked={conditions.includes(condition)}
            onChange={(chosen) => choose(condition, chosen)}
          />
        ))}
      </RowGroup>
      <Section
        title={t('onboarding.consent.heading')}
        action={<ActionButton variant="link" label={t('privacy.title')} onPress={() => go('Privacy')} />}
      >
        <RowGroup>
          <CheckRow
            title={t('onboarding.consent.title')}
            subtitle={t('onboarding.consent.text')}
            style={styles.consent}
            checked={consentedAt !== null}
            onChange={(agreed) => onChange({ consentedAt: agreed ? new Date().toISOString() : null })}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function TrackingStep({ answers, onChange }) {
  const { t } = useTranslation('account');
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Droplet}
          tone="cycle"
          title={t('cycle.title')}
          subtitle={t('cycle.text')}
          value={answers.tracksCycle}
          onChange={(tracksCycle) => onChange({ tracksCycle })}
        />
      </RowGroup>
      <Section title={t('factors:title')}>
        <AppText variant="small" tone="muted">
          {t('onboarding.tracking.factors')}
        </AppText>
        <FactorChoices chosen={answers.factors} onChange={(factors) => onChange({ factors })} />
      </Section>
    </>
  );
}

export function RemindersStep({ answers: { reminders }, onChange }) {
  const { t } = useTranslation('account');
  const permission = useReminderPermission();
  const { account } = useSession();
  const change = (part, patch) =>
    onChange({ reminders: reminders.map((each) => (each.part === part ? { ...each, ...patch } : each)) });
  return (
    <>
      <RowGroup>
        {reminders.map(({ part, time, enabled }) => (
          <View key={part}>
            <SwitchRow
              {...PARTS_OF_DAY[part]}
              title={t(`onboarding.${part}.title`)}
              subtitle={t(`onboarding.${part}.text`)}
              value={enabled}
              onChange={(on) => change(part, { enabled: on })}
            />
            {enabled && (
              <TimeField
                hideLabel
                label={t(`onboarding.${part}.time`)}
                value={time}
                style={styles.time}
                onChange={(chosen) => change(part, { time: chosen })}
              />
            )}
          </View>
        ))}
      </RowGroup>
      <Callout text={t(permission === 'unavailable' ? 'remindersOnWeb' : 'onboarding.permission')} />
      {account.paywall && (
        <Callout tone="primary" icon={Hourglass} text={t('onboarding.trial', { days: TRIAL_DAYS })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  consent: { paddingVertical: space.md },
  time: { paddingHorizontal: space.md, paddingBottom: space.md },
});
