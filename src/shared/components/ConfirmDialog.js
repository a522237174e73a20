import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { space, themedStyles } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { createTapGuard } from './tapGuard';

/** A question before a step that cannot be undone. Children go between the text and the buttons. */
export function ConfirmDialog({ visible, ...question }) {
  const harmless = useRef(null);
  // Paper's Portal will not do as the window: it lies under a phone's native sheet and has neither Escape nor a focus trap.
  return (
    <Modal
      transparent
      statusBarTranslucent
      visible={visible}
      onRequestClose={question.onCancel}
      onShow={() => harmless.current?.focus()}
      aria-label={question.title}
    >
      <QuestionCard {...question} cancelRef={harmless} />
    </Modal>
  );
}

function QuestionCard({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  confirmDisabled,
  onConfirm,
  onCancel,
  cancelRef,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A double tap on the button that asks would otherwise end on the backdrop, and cancel.
  const [counts] = useState(createTapGuard);
  return (
    <PaperModal
      visible
      overlayAccessibilityLabel={t('close')}
      style={styles.centre}
      contentContainerStyle={styles.dialog}
      onDismiss={(event) => counts(event) && onCancel()}
    >
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <AppText variant="title" level={1}>
          {title}
        </AppText>
        {text ? <AppText tone="muted">{text}</AppText> : null}
        {children}
        <View style={styles.buttons}>
          <ActionButton ref={cancelRef} variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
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
      </ScrollView>
    </PaperModal>
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  centre: { alignItems: 'center', padding: space.md },
  dialog: { ...boxes.card, width: '100%', maxWidth: 420, flexShrink: 1 },
  scroller: { flexGrow: 0 },
  content: { padding: space.lg, gap: space.md },
  // Reversed, so that focus reaches the harmless button first.
  buttons: { flexDirection: 'column-reverse', gap: space.sm },
}));
