import { useFocusEffect } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Callout, Cluster } from '@/shared/components';
import { useDayName, useGo } from '@/shared/hooks';
import { EDITOR_DRAFTS, routeOfDraft, useDraft, useStore } from '@/storage';
import { readDraftKeys } from '@/storage/draft';

const NONE = [];

function UnsavedEdit({ draftKey }) {
  const { t } = useTranslation();
  const dayName = useDayName();
  const go = useGo();
  const { draft, discardWithUndo } = useDraft(draftKey, null);
  const { name, params } = routeOfDraft(draftKey);
  if (!draft) return null;
  const what = t([`unsaved.in.${name}`, 'unsaved.changes']);

  return (
    <Callout tone="meals" icon={Pencil} title={params.date ? `${what} · ${dayName(params.date, 'weekdayDay')}` : what}>
      <Cluster>
        <ActionButton compact variant="secondary" label={t('continue')} onPress={() => go(name, params)} />
        <ActionButton variant="quiet" label={t('unsaved.discard')} onPress={discardWithUndo} />
      </Cluster>
    </Callout>
  );
}

/**
 * The way back to editors that were closed, or killed with the app, before Save.
 * @param {{of?: string}} props A word of their routes' names, for a page that lists only its own.
 */
export function UnsavedEdits({ of = '' }) {
  const store = useStore();
  const [keys, setKeys] = useState(NONE);
  useFocusEffect(
    useCallback(() => {
      const forget = () => setKeys(NONE);
      readDraftKeys(store, EDITOR_DRAFTS).then(setKeys, forget);
      return forget;
    }, [store]),
  );
  return keys
    .filter((key) => routeOfDraft(key).name.includes(of))
    .map((key) => <UnsavedEdit key={key} draftKey={key} />);
}
