import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '#core/language/typedInput.js';
import { errorCodeOf } from '@/shared/api';
import { ActionButton, Callout, Field, ListRow, Page, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useCall } from '../hooks/useCall';
import { useSession } from '../hooks/useSession';

// A keyboard without umlauts writes LÖSCHEN as LOESCHEN.
const spelling = (text) => foldText(text).replace('oe', 'o');

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const go = useGo();
  const { account, deleteAccount } = useSession();
  const { run, busy, failure, error } = useCall();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');

  const footer = (
    <ActionButton
      variant="danger"
      label={t('deletion.action')}
      busy={busy}
      disabled={spelling(typed) !== spelling(word)}
      onPress={() => run(deleteAccount)}
    />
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
      {account.subscription === 'active' && <Callout text={t('deletion.subscription')} />}
      <Field
        label={t('deletion.label', { word })}
        value={typed}
        error={error && t(`deletion.failure.${errorCodeOf(failure)}`, error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
    </Page>
  );
}
