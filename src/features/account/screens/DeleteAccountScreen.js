import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '#core/typedInput.js';
import { errorCodeOf } from '@/shared/api';
import { ActionButton, Callout, Field, ListRow, Page, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useCall } from '../hooks/useCall';
import { useEntitlement } from '../hooks/useEntitlement';
import { useSession } from '../hooks/useSession';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const go = useGo();
  const { deleteAccount } = useSession();
  const { status } = useEntitlement();
  const { run, busy, failure, error } = useCall();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');

  const footer = (
    <>
      {error ? <Callout tone="danger" text={t(`deletion.failure.${errorCodeOf(failure)}`, error)} /> : null}
      <ActionButton
        variant="danger"
        label={t('deletion.action')}
        busy={busy}
        disabled={foldText(typed) !== foldText(word)}
        onPress={() => run(deleteAccount)}
      />
    </>
  );

  return (
    <Page back title={t('deletion.title')} subtitle={t('deletion.intro')} footer={footer}>
      <RowGroup>
        <ListRow
          icon={Download}
          title={t('deletion.export')}
          subtitle={t('deletion.exportText')}
          onPress={() => go('Backup')}
        />
      </RowGroup>
      <Callout tone="warning" title={t('deletion.final')} text={t('deletion.reach')} />
      {status === 'active' && <Callout text={t('deletion.subscription')} />}
      <Field
        label={t('deletion.label', { word })}
        value={typed}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
    </Page>
  );
}
