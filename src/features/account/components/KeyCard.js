import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { keyGroups } from '#core/account/credentials.js';
import { ActionButton, AppText, Callout, CheckRow, Panel, RowGroup } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { copyToClipboard } from '@/shared/platform/clipboard';
import { space } from '@/shared/theme';

/** A private key, ready to be copied. With `onSavedChange` it asks the user to confirm that they have kept it. */
export function KeyCard({ privateKey, saved, onSavedChange }) {
  const { t } = useTranslation('account');
  const [copied, setCopied] = useState(false);
  const groups = keyGroups(privateKey);

  async function copyKey() {
    if (await copyToClipboard(groups.join('-'))) setCopied(true);
    else showNotice({ message: t('key.copyFailed'), tone: 'error' });
  }

  return (
    <>
      <Panel>
        <AppText selectable variant="bigFigure" centered style={styles.key}>
          {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
        </AppText>
        <ActionButton
          compact
          variant="secondary"
          icon={copied ? Check : Copy}
          label={t(copied ? 'key.copied' : 'key.copy')}
          onPress={copyKey}
        />
      </Panel>
      <Callout tone="warning" title={t('key.warning.title')} text={t('key.warning.text')} />
      {onSavedChange && (
        <RowGroup>
          <CheckRow title={t('key.saved')} checked={saved} onChange={onSavedChange} />
        </RowGroup>
      )}
    </>
  );
}

// Four groups fit one line from 320 points up.
const styles = StyleSheet.create({ key: { fontSize: 21, paddingVertical: space.sm } });
