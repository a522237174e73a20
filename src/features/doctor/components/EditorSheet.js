import { useTranslation } from 'react-i18next';
import { EditorFooter, SheetPage, Spinner } from '@/shared/components';

/**
 * The frame of a `useRecordForm`.
 * @param {object} props
 * @param {() => object[]} props.changes What to save.
 * @param {boolean} [props.hasError] The sheet marks a field for a reason of its own.
 * @param {string} [props.missing] Says what must be filled in before saving.
 */
export function EditorSheet({ form, loaded, hasError, missing, changes, children, ...sheet }) {
  const { t } = useTranslation('doctor');
  const ready = form.draft && loaded;
  const blocker = form.hasError || hasError ? t('fixFirst') : missing;
  const footer = ready && (
    <EditorFooter onDiscard={form.onDiscard} blocker={blocker} onSave={() => form.finish(changes())} />
  );
  return (
    <SheetPage footer={footer} {...sheet}>
      {ready ? children : <Spinner />}
    </SheetPage>
  );
}
