import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components';
import { space } from '@/shared/theme';
import { AnswerBubble, QuestionBubble } from './ChatBubble';
import { OpenQuestion } from './OpenQuestion';

const bubbleFor = ({ id, role, ...message }) =>
  role === 'user' ? <QuestionBubble key={id} text={message.text} /> : <AnswerBubble key={id} id={id} {...message} />;

/** Scrolls the latest question to the top whenever that exchange changes, so a long answer is read from its start. */
export function Thread({ chat, online, scrollRef }) {
  const { t } = useTranslation('assistant');
  const { messages, open, showEarlier } = chat;
  const shown = useRef(null);
  const latest = open
    ? messages.length
    : Math.max(
        0,
        messages.findLastIndex(({ role }) => role === 'user'),
      );
  const latestId = open?.id ?? messages[latest]?.id;

  function reveal({ nativeEvent: { layout } }) {
    const state = `${latestId}/${layout.height}`;
    if (shown.current !== state && latest > 0) scrollRef.current?.scrollTo({ y: layout.y - space.sm, animated: false });
    shown.current = state;
  }

  return (
    <>
      {showEarlier && <ActionButton variant="quiet" label={t('earlier')} onPress={showEarlier} />}
      {messages.slice(0, latest).map(bubbleFor)}
      <View key={latestId} aria-live="polite" style={styles.exchange} onLayout={reveal}>
        {messages.slice(latest).map(bubbleFor)}
        {open && (
          <OpenQuestion
            question={open}
            online={online}
            waiting={chat.waiting}
            error={chat.error}
            onRetry={chat.retry}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ exchange: { gap: space.md } });
