import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';
import { SheetPage } from './SheetPage';

/** What an editor shows in place of a form that could not be saved. `reason` is `dayAhead` or `entryGone`. */
export function ClosedEditor({ title, reason }) {
  const { t } = useTranslation();
  return (
    <SheetPage title={title}>
      <Callout text={t(reason)} />
    </SheetPage>
  );
}
