import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_ANSWERS, missingAnswer, onboardingChanges } from '#core/account/onboarding.js';
import { askToRemind } from '@/features/reminders';
import { Page, Progress } from '@/shared/components';
import { deviceLanguage } from '@/shared/copy';
import { useGo, useTimeZone } from '@/shared/hooks';
import { useDraft, useRecords } from '@/storage';
import { ContinueFooter } from '../components/ContinueFooter';
import { ConditionStep, RemindersStep, TrackingStep } from '../components/onboardingSteps';

const STEPS = [
  { name: 'condition', Questions: ConditionStep },
  { name: 'tracking', Questions: TrackingStep },
  { name: 'reminders', Questions: RemindersStep },
];

// A stack of its own lets the steps share one draft, while Back and the swipe work as everywhere else.
const Steps = createNativeStackNavigator();

export function OnboardingScreen() {
  const { i18n } = useTranslation();
  const { draft: answers, update, save } = useDraft('onboarding', FIRST_ANSWERS);
  const timeZone = useTimeZone();
  const held = { Profile: useRecords('Profile'), Factor: useRecords('Factor'), Reminder: useRecords('Reminder') };
  const [finishing, setFinishing] = useState(false);
  if (!answers) return null;

  async function finish() {
    setFinishing(true);
    if (answers.reminders.some((reminder) => reminder.enabled)) await askToRemind();
    const device = { locale: deviceLanguage(), timeZone };
    setFinishing(await save(onboardingChanges({ ...answers, locale: i18n.language }, device, held)));
  }

  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      {STEPS.map(({ name, Questions }, index) => (
        <Steps.Screen key={name} name={name}>
          {() => (
            <StepPage index={index} missing={missingAnswer(answers)} busy={finishing} onFinish={finish}>
              <Questions answers={answers} onChange={update} />
            </StepPage>
          )}
        </Steps.Screen>
      ))}
    </Steps.Navigator>
  );
}

function StepPage({ index, missing, busy, onFinish, children }) {
  const { t } = useTranslation('account');
  const go = useGo();
  const { name } = STEPS[index];
  const next = STEPS[index + 1];
  const step = index + 1;

  const footer = (
    <ContinueFooter
      label={t(next ? 'common:continue' : 'onboarding.finish')}
      blocker={missing && t(`onboarding.missing.${missing}`)}
      busy={busy}
      onPress={next ? () => go(next.name) : onFinish}
    />
  );

  return (
    <Page
      back={index > 0 || (() => go('SignOut'))}
      action={<Progress label={t('onboarding.step', { step, steps: STEPS.length })} fraction={step / STEPS.length} />}
      title={t(`onboarding.${name}.title`)}
      subtitle={t(`onboarding.${name}.intro`)}
      footer={footer}
    >
      {children}
    </Page>
  );
}
