import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { soundsLikeEmergency } from '#core/assistant/emergency.js';
import { useApiErrorText } from '@/shared/api';
import { ActionButton, AppText, Callout, Cluster, UrgentCare } from '@/shared/components';
import { QuestionBubble } from './ChatBubble';

/** A question that waits for its answer, or did not get one. Urgent advice does not wait for the server. */
export function OpenQuestion({ question, waiting, failure, online, onRetry }) {
  const { t } = useTranslation('assistant');
  const errorText = useApiErrorText();
  return (
    <>
      <QuestionBubble text={question.text} />
      {soundsLikeEmergency(question.text) && <UrgentCare />}
      {waiting ? (
        <Cluster role="status">
          <ActivityIndicator aria-hidden size={16} />
          <AppText variant="small" tone="muted">
            {t('typing')}
          </AppText>
        </Cluster>
      ) : (
        <Callout tone="danger" title={t('unanswered')} text={failure && errorText(failure)}>
          <ActionButton compact variant="secondary" label={t('retry')} disabled={!online} onPress={onRetry} />
        </Callout>
      )}
    </>
  );
}
