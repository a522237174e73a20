import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '#core/schema/limits.js';
import { noteText } from '#core/schema/values.js';
import { Field, RoundButton } from '@/shared/components';
import { themedStyles } from '@/shared/theme';

export function QuestionField({ typed, online, waiting, onType, onSend }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const problem = noteText.safeParse(typed).error?.issues[0].message;
  const sendable = online && !waiting && typed.trim() !== '' && !problem;
  return (
    <Field
      label={t('yourQuestion')}
      hideLabel
      placeholder={t(online ? 'placeholder' : 'offline.title')}
      value={typed}
      error={problem && t(`common:problem.${problem}`, { limit: MAX_NOTE_LENGTH })}
      editable={online}
      // On the web, `editable` alone would leave the field focusable and read-only.
      disabled={!online}
      enterKeyHint="send"
      submitBehavior="submit"
      blurOnSubmit={false}
      inputStyle={[styles.input, !online && styles.off]}
      onChangeText={onType}
      onSubmitEditing={() => sendable && onSend()}
      after={
        <RoundButton
          icon={ArrowUp}
          tone="onAccent"
          label={t('send')}
          disabled={!sendable}
          style={styles.send}
          onPress={onSend}
        />
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: { borderRadius: 24, paddingHorizontal: 18 },
  off: { borderColor: colors.hairline, backgroundColor: colors.card },
  send: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
