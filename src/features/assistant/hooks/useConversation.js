import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replyIdOf } from '#core/assistant/context.js';
import { localDate } from '#core/basics/dates.js';
import { newRowId } from '#core/sync/changes.js';
import { useCall } from '@/features/account';
import { api, errorCodeOf } from '@/shared/api';
import { useFormats } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { useDraft, useLive, useStore } from '@/storage';
import { readContext, readThread } from '@/storage/queries/assistant';
import { addFigures } from '@/storage/queries/assistantFigures';
import { useSyncNow } from '@/sync';

const TIMEOUT_MS = 30_000;
const PAGE = 40;
const NOTHING_TYPED = { typed: '', open: null };

/** The saved thread, followed by the exchanges that sync has not brought to this device yet. */
function useThread() {
  const [limit, setLimit] = useState(PAGE);
  const [recent, setRecent] = useState([]);
  const saved = useLive((store) => readThread(store, limit + 1), ['ChatMessage'], [limit]);
  const isSaved = ({ id }) => saved.some((message) => message.id === id);
  if (saved && recent.some(isSaved)) setRecent(recent.filter((message) => !isSaved(message)));
  return {
    messages: saved && [...saved.slice(-limit), ...recent],
    showEarlier: saved?.length > limit ? () => setLimit(limit + PAGE) : null,
    append: (...messages) => setRecent((before) => [...before, ...messages]),
  };
}

/** `open` is the question that has no answer yet. Like the typed text, it outlives the app being closed. */
export function useConversation() {
  const { t } = useTranslation('assistant');
  const store = useStore();
  const syncNow = useSyncNow();
  const { locale } = useFormats();
  const { messages, showEarlier, append } = useThread();
  const { draft, update } = useDraft('assistant', NOTHING_TYPED);
  const call = useCall();
  const previousMessages = messages?.flatMap((message) => (message.role === 'user' ? message.text : [])).slice(-3);

  async function replyTo({ id, text }) {
    const body = {
      ...(await readContext(store, locale)),
      today: localDate(),
      message: text,
      messageId: id,
      previousMessages,
    };
    try {
      const { data } = await api.post('/assistant', body, { timeout: TIMEOUT_MS });
      return { ...data, id: replyIdOf(id), role: 'assistant' };
    } catch (error) {
      // A sync learns that the trial is over, which brings up the paywall, or that the device is offline.
      if (errorCodeOf(error) !== 'timeout') syncNow();
      throw error;
    }
  }

  const send = (question, typed = draft.typed) =>
    call.run(async () => {
      update({ open: question, typed });
      const reply = await replyTo(question);
      append({ ...question, role: 'user' }, reply);
      update({ open: null });
      syncNow();
      // A long journal takes a while, and neither the reply nor the next question waits for it.
      addFigures(store, reply, question.text, locale, previousMessages).catch(() =>
        showNotice({ message: t('noFigures') }),
      );
    });

  const open = draft?.open && !messages?.some(({ id }) => id === draft.open.id) ? draft.open : null;
  return {
    ready: Boolean(messages && draft),
    messages,
    showEarlier,
    open,
    waiting: call.busy,
    error: call.error,
    typed: draft?.typed ?? '',
    type: (typed) => update({ typed }),
    ask: (text) => send({ id: newRowId(), text }),
    askTyped: () => send({ id: newRowId(), text: draft.typed.trim() }, ''),
    retry: () => send(open),
  };
}
