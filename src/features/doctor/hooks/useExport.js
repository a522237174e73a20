import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER, doctorCsv, exportName } from '#core/doctor/index.js';
import { showNotice } from '@/shared/notices';
import { sharePdf } from '@/shared/platform/printing';
import { shareFile } from '@/shared/platform/sharing';

/** `share('pdf' | 'csv')`, and which of the two is under way. The PDF is the very page that was previewed. */
export function useExport({ facts, html, locale }) {
  const { t } = useTranslation('doctor');
  const [underWay, setUnderWay] = useState(null);

  async function share(format) {
    const name = exportName(facts.range, locale);
    setUnderWay(format);
    try {
      if (format === 'pdf') await sharePdf({ name, html, paper: PAPER });
      else await shareFile({ name: `${name}.csv`, bytes: doctorCsv(facts, locale), mimeType: 'text/csv' });
    } catch {
      showNotice({ message: t('preview.failed'), tone: 'error' });
    }
    setUnderWay(null);
  }

  return { share, underWay };
}
