import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaidGate, useEntitlement } from '@/features/subscription';
import { AppText, CallEmergency, Callout, ListRow, Page, RowGroup, Spinner } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useSyncStatus } from '@/sync';
import { QuestionField } from '../components/QuestionField';
import { Suggestions } from '../components/Suggestions';
import { Thread } from '../components/Thread';
import { useConversation } from '../hooks/useConversation';

/** Takes a question that another screen handed over. If it cannot be sent now, it waits in the field. */
function useHandedOver({ route, navigation }, chat, sendable) {
  const question = route.params?.question;
  const take = useEffectEvent(() => {
    navigation.setParams({ question: undefined });
    (sendable ? chat.ask : chat.type)(question);
  });
  useEffect(() => {
    if (chat.ready && question) take();
  }, [chat.ready, question]);
}

export function AssistantScreen(screen) {
  const { t } = useTranslation('assistant');
  const go = useGo();
  const { online } = useSyncStatus();
  const { paid } = useEntitlement();
  const chat = useConversation();
  const scrollRef = useRef(null);
  useHandedOver(screen, chat, online && paid && !chat.waiting);

  // Below a long thread, the notice has to be scrolled to.
  useEffect(() => {
    if (!online && paid) scrollRef.current?.scrollToEnd({ animated: false });
  }, [online, paid, chat.ready]);

  const started = chat.open || chat.messages?.length > 0;
  const footer = (
    <View>
      <CallEmergency variant="quiet" label={t('call')} />
      {paid && chat.ready && (
        <QuestionField
          typed={chat.typed}
          online={online}
          waiting={chat.waiting}
          onType={chat.type}
          onSend={chat.askTyped}
        />
      )}
    </View>
  );
  return (
    <Page
      title={t('title')}
      subtitle={paid && chat.ready && !started && t('intro')}
      scrollRef={scrollRef}
      footer={footer}
    >
      <PaidGate feature="assistant" note={t('terms:urgentCare')}>
        {!chat.ready && <Spinner />}
        {chat.ready && started && <Thread chat={chat} online={online} scrollRef={scrollRef} />}
        {!online && (
          <Callout tone="warning" icon={WifiOff} title={t('offline.title')} text={t('offline.text')}>
            <AppText variant="small">{t('terms:urgentCare')}</AppText>
          </Callout>
        )}
        {chat.ready && online && !chat.open && (
          <>
            {!chat.messages.at(-1)?.emergency && <Suggestions messages={chat.messages} onAsk={chat.ask} />}
            <RowGroup>
              <ListRow icon={ScanText} title={t('scanMenu')} subtitle={t('scanHint')} onPress={() => go('MenuScan')} />
            </RowGroup>
          </>
        )}
        {chat.ready && !started && (
          <AppText variant="small" tone="muted">
            {t('terms:disclaimer')}
          </AppText>
        )}
      </PaidGate>
    </Page>
  );
}
