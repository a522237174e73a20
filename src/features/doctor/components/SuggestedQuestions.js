import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOP_QUESTIONS, changesToDismiss, changesToPick } from '#core/doctor/index.js';
import { ActionButton, Cluster, ListRow, RowGroup, Section } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useSave } from '@/storage';

function Suggestion({ suggestion: { topic, occasion, text, evidence }, dismissed, agenda }) {
  const { t } = useTranslation('doctor');
  const save = useSave();
  const today = useToday();
  const named = (key) => ({ label: t(key), spoken: `${t(key)}: ${text}` });
  const dismiss = () => save(changesToDismiss(occasion, agenda), { undoable: t('suggestions.wasDismissed') });
  return (
    <ListRow title={text} subtitle={evidence}>
      <Cluster style={styles.actions}>
        <ActionButton
          compact
          variant="secondary"
          icon={Plus}
          {...named('suggestions.pick')}
          onPress={() => save(changesToPick(topic, agenda, today))}
        />
        {!dismissed && <ActionButton variant="quiet" {...named('suggestions.dismiss')} onPress={dismiss} />}
      </Cluster>
    </ListRow>
  );
}

/** Three at a time, so that the list is never a wall. The rest, and the dismissed ones, are one tap away. */
export function SuggestedQuestions({ plan: { suggested, dismissed }, agenda }) {
  const { t } = useTranslation('doctor');
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? suggested : suggested.slice(0, TOP_QUESTIONS);
  const more = Math.max(0, suggested.length - TOP_QUESTIONS) + dismissed.length;
  const group = (some, isDismissed) =>
    some.length > 0 && (
      <RowGroup role="group" aria-label={t(isDismissed ? 'suggestions.dismissed' : 'suggestions.title')}>
        {some.map((suggestion) => (
          <Suggestion key={suggestion.topic} suggestion={suggestion} dismissed={isDismissed} agenda={agenda} />
        ))}
      </RowGroup>
    );
  if (suggested.length + dismissed.length === 0) return null;

  return (
    <Section title={t('suggestions.title')}>
      {group(shown, false)}
      {expanded && dismissed.length > 0 && (
        <Section title={t('suggestions.dismissed')}>{group(dismissed, true)}</Section>
      )}
      {more > 0 && (
        <ActionButton
          variant="link"
          label={expanded ? t('suggestions.fewer') : t('suggestions.more', { more })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.sm } });
