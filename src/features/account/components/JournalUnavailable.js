import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, EmptyNote } from '@/shared/components';
import { space } from '@/shared/theme';

export function JournalUnavailable({ onRetry }) {
  const { t } = useTranslation('account');
  return (
    <View role="alert" style={styles.page}>
      <EmptyNote icon={HardDrive} level={1} title={t('unavailable.title')} text={t('unavailable.text')}>
        <ActionButton label={t('common:retry')} onPress={onRetry} />
      </EmptyNote>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', alignSelf: 'center', maxWidth: 420, padding: space.md },
});
