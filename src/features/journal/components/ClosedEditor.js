import { useTranslation } from 'react-i18next';
import { Callout, SheetPage } from '@/shared/components';

/** What an editor shows in place of a form that could not be saved. */
export function ClosedEditor({ title, reason }) {
  const { t } = useTranslation('journal');
  return (
    <SheetPage title={title}>
      <Callout text={t(reason)} />
    </SheetPage>
  );
}
