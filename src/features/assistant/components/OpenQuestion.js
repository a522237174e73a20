import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { isGuarded, lastAsked } from '#core/assistant/conversation.js';
import { whenToCall } from '#core/assistant/wording.js';
import { localDate } from '#core/basics/dates.js';
import { languageOf } from '#core/schema/choices.js';
import { ActionButton, AppText, Callout, Cluster, UrgentCare } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { QuestionBubble } from './ChatBubble';

/** A question that waits for its answer, or did not get one. Urgent advice does not wait for the server. */
export function OpenQuestion({ question, waiting, error, online, onRetry }) {
  const { t } = useTranslation('assistant');
  const language = languageOf(useFormats().locale);
  const asked = useMemo(() => lastAsked([question.text], { language, today: localDate() }), [question.text, language]);
  return (
    <>
      <QuestionBubble text={question.text} />
      {asked.emergency ? <UrgentCare /> : isGuarded(asked) && <AppText>{whenToCall(language)}</AppText>}
      {waiting ? (
        <Cluster role="status">
          <ActivityIndicator aria-hidden size={16} />
          <AppText variant="small" tone="muted">
            {t('typing')}
          </AppText>
        </Cluster>
      ) : (
        <Callout tone="danger" title={t('unanswered')} text={error}>
          <ActionButton compact variant="secondary" label={t('retry')} disabled={!online} onPress={onRetry} />
        </Callout>
      )}
    </>
  );
}
