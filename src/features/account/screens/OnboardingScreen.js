import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIAL_DAYS } from '#core/entitlement.js';
import { ActionButton, AppText, Page, Progress } from '@/shared/components';
import { useDraft, useSave } from '@/storage';
import { ConditionStep, RemindersStep, TrackingStep } from '../components/onboardingSteps';
import { useEntitlement } from '../hooks/useEntitlement';
import { askToRemind } from '../hooks/useReminderPermission';
import { useTimeZone } from '../hooks/useTimeZone';
import { FIRST_ANSWERS, onboardingChanges } from '../services/onboarding';

const STEPS = { 1: ['condition', ConditionStep], 2: ['tracking', TrackingStep], 3: ['reminders', RemindersStep] };
const LAST_STEP = 3;

/** What the first step still needs, if anything. */
function missingFrom({ conditions, consentedAt }) {
  if (conditions.length === 0) return 'condition';
  return consentedAt ? null : 'consent';
}

export function OnboardingScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('account');
  const { draft: answers, update, discard } = useDraft('onboarding', FIRST_ANSWERS);
  const { status } = useEntitlement();
  const timeZone = useTimeZone();
  const save = useSave();
  const [finishing, setFinishing] = useState(false);
  if (!answers) return null;

  const missing = missingFrom(answers);
  // No link leads past the consent.
  const step = !missing && Object.hasOwn(STEPS, route.params?.step) ? Number(route.params.step) : 1;
  const [name, Step] = STEPS[step];
  const last = step === LAST_STEP;

  async function finish() {
    setFinishing(true);
    if (answers.reminders.some((reminder) => reminder.enabled)) await askToRemind();
    if (await save(onboardingChanges(answers, { locale: i18n.language, timeZone }))) discard();
    else setFinishing(false);
  }

  function back() {
    if (step === 1) navigation.navigate('SignOut');
    else if (navigation.canGoBack()) navigation.goBack();
    else navigation.setParams({ step: step - 1 });
  }

  const trialNote = last && status !== 'free' && t('onboarding.trial', { days: TRIAL_DAYS });
  const note = missing ? t(`onboarding.missing.${missing}`) : trialNote;
  const footer = (
    <>
      {note ? (
        <AppText variant="small" tone="muted" centered>
          {note}
        </AppText>
      ) : null}
      <ActionButton
        label={t(last ? 'onboarding.finish' : 'common:continue')}
        disabled={Boolean(missing)}
        busy={finishing}
        onPress={last ? finish : () => navigation.pushParams({ step: step + 1 })}
      />
    </>
  );

  return (
    <Page
      key={step}
      back={back}
      action={<Progress label={t('onboarding.step', { step, steps: LAST_STEP })} fraction={step / LAST_STEP} />}
      title={t(`onboarding.${name}.title`)}
      subtitle={t(`onboarding.${name}.intro`)}
      footer={footer}
    >
      <Step answers={answers} onChange={update} />
    </Page>
  );
}
