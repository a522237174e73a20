import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, useWindowDimensions } from 'react-native';
import { switchesOff } from '#core/doctor/index.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, Callout, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { PrintingPreview } from '@/shared/platform/printingPreview';
import { corners, themedStyles } from '@/shared/theme';
import { useSyncStatus } from '@/sync';
import { ObstacleNote } from '../components/DatesPicker';
import { DocumentChoices } from '../components/DocumentChoices';
import { useExport } from '../hooks/useExport';
import { useSummary } from '../hooks/useSummary';

// The rest of the screen stays in reach, so the page never traps a scrolling thumb.
const PAPER_SHARE_OF_SCREEN = 0.55;

/** The PDF's own words, where any of them could be left out or stay untranslated. */
function wordsWorthListing({ document, include, isTranslated, wordsIn }) {
  const leavesOut = document && (switchesOff(include).length > 0 || include.wordChoices.some(({ always }) => always));
  return leavesOut || (document && isTranslated) ? wordsIn('pdf') : null;
}

function OwnWordsRow({ words, isTranslated }) {
  const { t } = useTranslation('doctor');
  const go = useGo();
  const leftOut = words.filter((word) => word.leftOut || word.withEntry).length;
  return (
    <RowGroup>
      <ListRow
        icon={ListChecks}
        title={t('words.title')}
        subtitle={t(isTranslated ? 'words.tallyUntranslated' : 'words.tally', {
          leftOut,
          shared: words.length - leftOut,
        })}
        onPress={() => go('DoctorWords', { format: 'pdf' })}
      />
    </RowGroup>
  );
}

export function PreviewScreen() {
  const { t } = useTranslation('doctor');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { synced } = useSyncStatus();
  const summary = useSummary();
  const { choices, choose, locale, isTranslated, obstacle, document } = summary;
  const words = useMemo(() => wordsWorthListing(summary), [summary]);
  const { share, underWay } = useExport(summary);
  const button = (format) => ({
    label: t(`preview.${format}`, { context: Platform.OS }),
    busy: underWay === format,
    disabled: !document || underWay !== null,
    onPress: () => share(format),
  });
  const checkFirst = words?.some(({ unseen }) => unseen) && { icon: ListChecks, label: t('words.checkFirst') };

  return (
    <Page
      back
      title={t('preview.title')}
      action={<ActionButton variant="link" {...button('csv')} />}
      footer={<ActionButton icon={Share} {...button('pdf')} {...checkFirst} />}
    >
      <UnsavedEdits of="Doctor" />
      {!synced && <Callout tone="warning" text={t('preview.notSynced')} />}
      {choices && <DocumentChoices choices={choices} locale={locale} onChange={choose} />}
      {words && <OwnWordsRow {...{ words, isTranslated }} />}
      {document?.withheldQuestions > 0 && (
        <Callout text={t('preview.withheld', { count: document.withheldQuestions })} />
      )}
      {obstacle && <ObstacleNote obstacle={obstacle} />}
      {!obstacle && !document && <Spinner />}
      {document && (
        <View style={[styles.paper, { height: height * PAPER_SHARE_OF_SCREEN }]}>
          <PrintingPreview html={document.html} label={t('preview.frame')} />
        </View>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: { overflow: 'hidden', borderRadius: corners.sm, borderWidth: 1, borderColor: colors.hairline },
}));
