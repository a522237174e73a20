import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { AppText, DateField, Field, ListRow } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useProfile } from '@/storage';
import { EditorSheet } from '../components/EditorSheet';
import { useRecordForm } from '../hooks/useRecordForm';

const DATE_FIELDS = ['birthDate', 'symptomsSince'];

export function BackgroundSheet({ navigation }) {
  const { t } = useTranslation('doctor');
  const today = useToday();
  const profile = useProfile();
  const form = useRecordForm('Profile', profile);
  const isAhead = (name) => form.fields[name] > today;
  const dateField = (name) => (
    <DateField
      clearable
      label={t(`background.${name}`)}
      max={today}
      {...form.date(name)}
      {...(isAhead(name) && { error: t('background.future') })}
    />
  );

  return (
    <EditorSheet
      tall
      title={t('background.title')}
      form={form}
      loaded={Boolean(profile)}
      hasError={DATE_FIELDS.some(isAhead)}
      changes={() => [putRow('Profile', form.fields)]}
    >
      <AppText variant="small" tone="muted">
        {t('background.subtitle')}
      </AppText>
      <Field label={t('background.name')} autoComplete="name" autoCapitalize="words" {...form.text('name')} />
      {dateField('birthDate')}
      <Field
        multiline
        label={t('background.allergies')}
        hint={t('background.allergiesHint')}
        {...form.text('allergies')}
      />
      <Field
        multiline
        label={t('background.diagnoses')}
        hint={t('background.diagnosesHint')}
        {...form.text('diagnoses')}
      />
      {dateField('symptomsSince')}
      <ListRow
        flush
        title={t('phases:title')}
        subtitle={t('phases:invitation')}
        onPress={() => navigation.replace('Phases')}
      />
    </EditorSheet>
  );
}
