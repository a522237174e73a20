import { useTranslation } from 'react-i18next';
import { putRow } from '#core/changes.js';
import { DateField, Field } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useProfile } from '@/storage';
import { EditorSheet } from '../components/EditorSheet';
import { useEditor } from '../hooks/useEditor';

const DATE_FIELDS = ['birthDate', 'symptomsSince', 'dietSince'];

export function BackgroundSheet() {
  const { t } = useTranslation('doctor');
  const today = useToday();
  const profile = useProfile();
  const editor = useEditor('background', 'Profile', profile);
  const isAhead = (name) => editor.fields[name] > today;
  const dateField = (name) => (
    <DateField
      clearable
      label={t(`background.${name}`)}
      max={today}
      {...editor.date(name)}
      {...(isAhead(name) && { error: t('background.future') })}
    />
  );

  return (
    <EditorSheet
      tall
      title={t('background.title')}
      subtitle={t('background.subtitle')}
      editor={editor}
      loaded={Boolean(profile)}
      canSave={!DATE_FIELDS.some(isAhead)}
      changes={() => [putRow('Profile', editor.fields)]}
    >
      <Field label={t('background.name')} autoComplete="name" autoCapitalize="words" {...editor.text('name')} />
      {dateField('birthDate')}
      <Field
        multiline
        label={t('background.allergies')}
        hint={t('background.allergiesHint')}
        {...editor.text('allergies')}
      />
      {dateField('symptomsSince')}
      {dateField('dietSince')}
    </EditorSheet>
  );
}
