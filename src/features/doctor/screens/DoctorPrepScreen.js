import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { planQuestions } from '#core/doctor/index.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { Appointments } from '../components/Appointments';
import { ChosenQuestions } from '../components/ChosenQuestions';
import { DatesPicker, obstacleOf } from '../components/DatesPicker';
import { SuggestedQuestions } from '../components/SuggestedQuestions';
import { usePreparation } from '../hooks/usePreparation';

export function DoctorPrepScreen() {
  const { t } = useTranslation('doctor');
  const { locale } = useFormats();
  const go = useGo();
  const { today, agenda, dates, journal, facts } = usePreparation();
  const plan = useMemo(() => facts && planQuestions(facts, agenda, locale), [facts, agenda, locale]);
  const previewButton = (
    <ActionButton
      icon={FileText}
      label={t('openPreview')}
      disabled={!facts || obstacleOf(dates, facts) !== null}
      onPress={() => go('DoctorPreview')}
    />
  );

  return (
    <Page back title={t('title')} subtitle={t('subtitle')} footer={previewButton}>
      <UnsavedEdits of="Doctor" />
      {dates && <DatesPicker {...{ dates, facts, today }} />}
      {plan ? (
        <>
          <ChosenQuestions questions={plan.chosen} {...{ agenda, today }} />
          {!dates.problem && <SuggestedQuestions {...{ plan, agenda }} />}
          <Appointments {...{ agenda, today }} />
          <RowGroup>
            <ListRow
              icon={FlaskConical}
              title={t('results.title')}
              subtitle={
                journal.testResults.length > 0
                  ? t('results.count', { count: journal.testResults.length })
                  : t('results.summary')
              }
              onPress={() => go('DoctorResults')}
            />
            <ListRow
              icon={UserRound}
              title={t('background.title')}
              subtitle={t('background.summary')}
              onPress={() => go('DoctorBackground')}
            />
          </RowGroup>
        </>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
