import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText } from '#core/language/typedInput.js';
import { ActionButton, Callout, Field, ListRow, Page, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { useSession } from '../hooks/useSession';

// A keyboard without umlauts writes LÖSCHEN as LOESCHEN.
const spelling = (text) => foldText(text).replace('oe', 'o');

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const go = useGo();
  const { account } = useSession();
  const { start, busy, outcome } = useAccountDeletion();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');

  const footer = (
    <ActionButton
      variant="danger"
      label={t('deletion.action')}
      busy={busy}
      disabled={spelling(typed) !== spelling(word)}
      onPress={start}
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
        error={outcome && t(`deletion.failure.${outcome}`)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
    </Page>
  );
}
