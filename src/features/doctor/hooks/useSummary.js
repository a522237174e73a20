import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { doctorCsv, summaryDocument, wordsToReview } from '#core/doctor/index.js';
import { languageOf } from '#core/schema/choices.js';
import { useFormats } from '@/shared/hooks';
import { useDraft, useRecords } from '@/storage';
import { obstacleOf } from '../components/DatesPicker';
import { usePreparation } from './usePreparation';

const FIRST_CHOICES = {
  name: true,
  cycle: true,
  alcohol: true,
  notes: true,
  dietitian: false,
  dayByDay: false,
  locale: null,
};

/**
 * The summary as it would be shared now. `document` is missing until the switches and the user's choices are known,
 * and while another screen covers this one, where each choice would otherwise make it anew.
 */
export function useSummary() {
  const appLanguage = languageOf(useFormats().locale);
  const isFocused = useIsFocused();
  const { draft: choices, update: choose } = useDraft('doctor.document', FIRST_CHOICES);
  const wordChoices = useRecords('WordChoice');
  const include = useMemo(
    () => (isFocused && choices && wordChoices ? { ...choices, wordChoices } : null),
    [isFocused, choices, wordChoices],
  );
  const { agenda, dates, journal, facts } = usePreparation(include);
  const locale = languageOf(choices?.locale ?? appLanguage);
  const obstacle = obstacleOf(dates, facts);

  const document = useMemo(() => {
    if (!facts || obstacle) return undefined;
    return summaryDocument(facts, agenda, { locale, dayByDay: choices.dayByDay, dietitian: choices.dietitian });
  }, [facts, obstacle, agenda, locale, choices]);

  return useMemo(() => {
    const csv = () => doctorCsv(facts, locale);
    const wordsIn = (format) =>
      wordsToReview(journal, facts, format === 'csv' ? { csv: csv() } : { html: document.html, agenda });
    const isTranslated = locale !== appLanguage;
    return { choices, choose, include, locale, isTranslated, obstacle, agenda, journal, facts, document, csv, wordsIn };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `choose` is new at each render, but always does the same
  }, [choices, include, locale, appLanguage, obstacle, agenda, journal, facts, document]);
}
