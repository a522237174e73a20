import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER, changesToKeepPrintout, exportName, switchesOff } from '#core/doctor/index.js';
import { TABLES } from '#core/schema/tables.js';
import { useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { sharePdf } from '@/shared/platform/printing';
import { shareFile } from '@/shared/platform/sharing';
import { useSave, useStore } from '@/storage';

const asText = (choices) => JSON.stringify(choices, ['id', ...Object.keys(TABLES.WordChoice.fields)]);

/**
 * `share('pdf' | 'csv')`, and which of the two is under way. The PDF is the very page that was previewed.
 * A file with words that the user has not seen opens the list of them instead.
 * @param {ReturnType<import('./useSummary').useSummary>} summary
 */
export function useExport({ include, locale, agenda, facts, document, csv, wordsIn }) {
  const { t } = useTranslation('doctor');
  const go = useGo();
  const save = useSave();
  const store = useStore();
  const [wanted, setWanted] = useState(null);
  const [underWay, setUnderWay] = useState(null);

  async function shareSummary(name) {
    await sharePdf({ name, html: document.html, paper: PAPER });
    await save(changesToKeepPrintout(facts, agenda, locale));
  }

  const share = useEffectEvent(async (format) => {
    setWanted(null);
    if (switchesOff(include).length > 0 && wordsIn(format).some(({ unseen }) => unseen)) {
      go('DoctorWords', { format });
      return;
    }
    const name = exportName(facts.range, locale);
    setUnderWay(format);
    try {
      if (format === 'pdf') await shareSummary(name);
      else await shareFile({ name: `${name}.csv`, bytes: csv(), mimeType: 'text/csv' });
    } catch {
      showNotice({ message: t('preview.failed'), tone: 'error' });
    }
    setUnderWay(null);
  });

  // A tick made a moment ago may not have reached this screen yet, so sharing waits until it has.
  const wordChoices = document && include.wordChoices;
  useEffect(() => {
    if (!wanted || !wordChoices) return undefined;
    let isCurrent = true;
    store.records('WordChoice').then(
      (stored) => isCurrent && asText(stored) === asText(wordChoices) && share(wanted),
      () => setWanted(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [wanted, wordChoices, store]);

  return { share: setWanted, underWay: wanted ?? underWay };
}
