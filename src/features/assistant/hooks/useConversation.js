import { useRef, useState } from 'react';
import { replyIdOf } from '#core/assistant/context.js';
import { newRowId } from '#core/sync/changes.js';
import { api, errorCodeOf } from '@/shared/api';
import { useFormats } from '@/shared/hooks';
import { useDraft, useLive, useStore } from '@/storage';
import { readContext, readThread } from '@/storage/queries/assistant';
import { readStandingOut } from '@/storage/queries/patterns';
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
  const store = useStore();
  const syncNow = useSyncNow();
  const { locale } = useFormats();
  const { messages, showEarlier, append } = useThread();
  const { draft, update } = useDraft('assistant', NOTHING_TYPED);
  const [{ waiting, failure }, setCall] = useState({ waiting: false });
  const calling = useRef(false);

  async function send(question, typed = draft.typed) {
    if (calling.current) return;
    calling.current = true;
    update({ open: question, typed });
    setCall({ waiting: true });
    try {
      const { data } = await api.post(
        '/assistant',
        {
          ...(await readContext(store, locale)),
          standingOut: await readStandingOut(store, locale),
          message: question.text,
          messageId: question.id,
          previousMessages: messages.flatMap(({ role, text }) => (role === 'user' ? text : [])).slice(-3),
        },
        { timeout: TIMEOUT_MS },
      );
      append({ ...question, role: 'user' }, { ...data, id: replyIdOf(question.id), role: 'assistant' });
      update({ open: null });
      setCall({ waiting: false });
      syncNow();
    } catch (error) {
      setCall({ waiting: false, failure: error });
      // A sync learns that the trial is over, which brings up the paywall, or that the device is offline.
      if (errorCodeOf(error) !== 'timeout') syncNow();
    } finally {
      calling.current = false;
    }
  }

  const open = draft?.open && !messages?.some(({ id }) => id === draft.open.id) ? draft.open : null;
  return {
    ready: Boolean(messages && draft),
    messages,
    showEarlier,
    open,
    waiting,
    failure,
    typed: draft?.typed ?? '',
    type: (typed) => update({ typed }),
    ask: (text) => send({ id: newRowId(), text }),
    askTyped: () => send({ id: newRowId(), text: draft.typed.trim() }, ''),
    retry: () => send(open),
  };
}
