import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { ActionButton, RoundButton } from './ActionButton';
import { AppText } from './AppText';
import { UnsavedNote } from './UnsavedNote';

/** Save, which stays disabled while there is a `blocker` to explain why. */
export function EditorFooter({ blocker, onSave, onDelete, onDiscard }) {
  const { t } = useTranslation();
  return (
    <>
      <UnsavedNote onDiscard={onDiscard} />
      {blocker ? (
        <AppText variant="small" tone="muted" centered aria-live="polite">
          {blocker}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        {onDelete && (
          <RoundButton icon={Trash} tone="danger" label={t('delete')} style={styles.delete} onPress={onDelete} />
        )}
        <ActionButton label={t('save')} disabled={Boolean(blocker)} style={styles.save} onPress={onSave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  delete: { width: 56, height: 56 },
  save: { flex: 1 },
});
