import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, useWindowDimensions } from 'react-native';
import { summaryDocument } from '#core/doctor/index.js';
import { languageOf } from '#core/schema/choices.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, Callout, Page, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { PrintingPreview } from '@/shared/platform/printingPreview';
import { corners, themedStyles } from '@/shared/theme';
import { useDraft } from '@/storage';
import { useSyncStatus } from '@/sync';
import { ObstacleNote, obstacleOf } from '../components/DatesPicker';
import { DocumentChoices } from '../components/DocumentChoices';
import { useExport } from '../hooks/useExport';
import { usePreparation } from '../hooks/usePreparation';

const FIRST_CHOICES = { name: true, cycle: true, alcohol: true, notes: true, dayByDay: false, locale: null };
// The rest of the screen stays in reach, so the page never traps a scrolling thumb.
const PAPER_SHARE_OF_SCREEN = 0.55;

/** The switches are exact for the app's own fields, and cannot be for what the user typed. */
const ownWordsWarning = ({ name, cycle, alcohol, dayByDay }, t) =>
  [!(cycle && alcohol) && 'wordList', !name && 'typedName', dayByDay ? 'readFirst' : 'readDayByDay']
    .filter(Boolean)
    .map((key) => t(`preview.${key}`))
    .join(' ');

export function PreviewScreen() {
  const { t } = useTranslation('doctor');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const appLocale = useFormats().locale;
  const { synced } = useSyncStatus();
  const { draft: choices, update } = useDraft('doctor.document', FIRST_CHOICES);
  const { agenda, dates, facts } = usePreparation(choices);
  const locale = languageOf(choices?.locale ?? appLocale);
  const obstacle = obstacleOf(dates, facts);

  // Nothing is drawn before the saved switches are known.
  const summary = useMemo(
    () => choices && facts && !obstacle && summaryDocument(facts, agenda, { locale, dayByDay: choices.dayByDay }),
    [choices, facts, obstacle, agenda, locale],
  );
  const { share, underWay } = useExport({ facts, html: summary?.html, locale });
  const button = (format) => ({
    label: t(`preview.${format}`, { context: Platform.OS }),
    busy: underWay === format,
    disabled: !summary || underWay !== null,
    onPress: () => share(format),
  });
  return (
    <Page
      back
      title={t('preview.title')}
      action={<ActionButton variant="link" {...button('csv')} />}
      footer={<ActionButton icon={Share} {...button('pdf')} />}
    >
      <UnsavedEdits of="Doctor" />
      {!synced && <Callout tone="warning" text={t('preview.notSynced')} />}
      {choices && <DocumentChoices choices={choices} locale={locale} onChange={update} />}
      {summary && !(choices.name && choices.cycle && choices.alcohol) && <Callout text={ownWordsWarning(choices, t)} />}
      {summary?.withheldQuestions > 0 && <Callout text={t('preview.withheld', { count: summary.withheldQuestions })} />}
      {obstacle && <ObstacleNote obstacle={obstacle} />}
      {!obstacle && !summary && <Spinner />}
      {summary && (
        <View style={[styles.paper, { height: height * PAPER_SHARE_OF_SCREEN }]}>
          <PrintingPreview html={summary.html} label={t('preview.frame')} />
        </View>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: { overflow: 'hidden', borderRadius: corners.sm, borderWidth: 1, borderColor: colors.hairline },
}));
