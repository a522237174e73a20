import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_TYPES } from '#core/journal/stool.js';
import { CheckRow, Labelled } from '@/shared/components';
import { TOUCH_TARGET, space } from '@/shared/theme';

/** The seven forms of stool. Tapping the chosen one again gives null. */
export function BristolChoices({ value, onChange }) {
  const { t } = useTranslation('journal');
  const label = t('terms:measure.bristolType');
  return (
    <Labelled label={label} hint={t('stool.typeHint')}>
      <View role="radiogroup" aria-label={label}>
        {BRISTOL_TYPES.map((type) => (
          <CheckRow
            key={type}
            flush
            role="radio"
            style={styles.row}
            title={`${t('stool.type', { type })}: ${t(`terms:bristol.${type}`)}`}
            checked={type === value}
            onChange={(checked) => onChange(checked ? type : null)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET, paddingVertical: space.xs } });
