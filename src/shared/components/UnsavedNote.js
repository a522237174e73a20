import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** Stands beside Save in a form that opened on a draft, which would otherwise look like saved data. */
export function UnsavedNote({ onDiscard }) {
  const { t } = useTranslation();
  if (!onDiscard) return null;
  return (
    <View style={styles.row}>
      <Glyph icon={Pencil} tone="warning" />
      <AppText variant="label" style={styles.words}>
        {t('unsaved.notYet')}
      </AppText>
      <ActionButton variant="quiet" label={t('unsaved.discard')} onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
