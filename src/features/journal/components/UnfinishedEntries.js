import { useFocusEffect } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Callout, Cluster } from '@/shared/components';
import { useDayName, useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { EDITOR_DRAFTS, routeOfDraft, useDraft, useStore } from '@/storage';
import { readDraftKeys } from '@/storage/draft';

function UnfinishedEntry({ draftKey }) {
  const { t } = useTranslation('journal');
  const dayName = useDayName();
  const go = useGo();
  const { draft, update, discard } = useDraft(draftKey, null);
  const { name, params } = routeOfDraft(draftKey);
  if (!draft) return null;
  const title = `${t([`unfinished.${name}`, 'unfinished.DayEditor'])} · ${dayName(params.date, 'weekdayDay')}`;

  function discardWithUndo() {
    discard();
    const undo = { label: t('common:undo'), onPress: () => update(() => draft) };
    showNotice({ message: t('deleted', { name: title }), action: undo });
  }

  return (
    <Callout tone="meals" icon={Pencil} title={title}>
      <Cluster>
        <ActionButton compact variant="secondary" label={t('common:continue')} onPress={() => go(name, params)} />
        <ActionButton variant="quiet" label={t('unfinished.discard')} onPress={discardWithUndo} />
      </Cluster>
    </Callout>
  );
}

/** The way back to editors that were closed, or killed with the app, before Save. */
export function UnfinishedEntries() {
  const store = useStore();
  const [keys, setKeys] = useState([]);
  useFocusEffect(
    useCallback(() => {
      const forget = () => setKeys([]);
      readDraftKeys(store, EDITOR_DRAFTS).then(setKeys, forget);
      return forget;
    }, [store]),
  );
  return keys.map((key) => <UnfinishedEntry key={key} draftKey={key} />);
}
