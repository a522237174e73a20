import { useTranslation } from 'react-i18next';
import { ActionButton, SheetPage, Spinner } from '@/shared/components';

/** A sheet with Save at its foot. `changes` gives what to save. @param {{editor: object, changes: () => object[]}} props */
export function EditorSheet({ editor, loaded, canSave = true, changes, children, ...sheet }) {
  const { t } = useTranslation();
  const ready = editor.ready && loaded;
  const saveButton = (
    <ActionButton
      label={t('save')}
      busy={editor.busy}
      disabled={!ready || !editor.valid || !canSave}
      onPress={() => editor.finish(changes())}
    />
  );
  return (
    <SheetPage footer={saveButton} {...sheet}>
      {ready ? children : <Spinner />}
    </SheetPage>
  );
}
