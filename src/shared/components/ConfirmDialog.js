import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { space, themedStyles } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

/** A question before a step that cannot be undone. Children go between the text and the buttons. */
export function ConfirmDialog({
  visible,
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  confirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent visible={visible} onRequestClose={onCancel} aria-label={title}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
        <View style={styles.dialog}>
          <AppText variant="title" level={1}>
            {title}
          </AppText>
          {text ? <AppText tone="muted">{text}</AppText> : null}
          {children}
          <View style={styles.buttons}>
            <ActionButton variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
            {onConfirm && (
              <ActionButton
                variant={danger ? 'danger' : 'primary'}
                label={confirmLabel}
                busy={busy}
                disabled={confirmDisabled}
                onPress={onConfirm}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2 * space.xl,
  },
  dialog: { ...boxes.card, width: '100%', maxWidth: 420, padding: space.lg, gap: space.md },
  // Reversed, so that focus starts on the harmless button.
  buttons: { flexDirection: 'column-reverse', gap: space.sm },
}));
