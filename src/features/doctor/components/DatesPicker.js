import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RANGE_YEARS, rangeLength } from '#core/doctor/index.js';
import { AppText, Callout, ChoiceGroup, Cluster, DateField } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { space } from '@/shared/theme';

/** Why the dates give no summary: 'reversed', 'future', 'tooLong', 'empty', or null if they do. */
export const obstacleOf = (dates, facts) => dates?.problem ?? (facts?.days.length === 0 ? 'empty' : null);

export function ObstacleNote({ obstacle }) {
  const { t } = useTranslation('doctor');
  return (
    <Callout
      tone={obstacle === 'empty' ? 'muted' : 'danger'}
      text={t(`dates.${obstacle}`, { years: MAX_RANGE_YEARS })}
    />
  );
}

export function DatesPicker({ dates, facts, today }) {
  const { t } = useTranslation('doctor');
  const { date } = useFormats();
  const { presets, preset, range, choose } = dates;
  const obstacle = obstacleOf(dates, facts);
  const labelOf = (value) => (typeof value === 'number' ? t('dates.weeks', { count: value }) : t(`dates.${value}`));
  const logged = facts && t('dates.logged', { part: facts.days.length, count: rangeLength(range) });

  return (
    <View style={styles.stack}>
      <ChoiceGroup
        label={t('dates.label')}
        options={presets.map((value) => ({ value, label: labelOf(value) }))}
        value={preset}
        onChange={(next) => choose({ preset: next })}
      />
      {preset === 'own' && (
        <Cluster>
          {['from', 'to'].map((end) => (
            <DateField
              key={end}
              label={t(`dates.${end}`)}
              value={range[end]}
              max={today}
              style={styles.end}
              onChange={(day) => choose({ [end]: day })}
            />
          ))}
        </Cluster>
      )}
      {obstacle ? (
        <ObstacleNote obstacle={obstacle} />
      ) : (
        <AppText variant="small" tone="muted">
          {[`${date(range.from)} – ${date(range.to)}`, logged].filter(Boolean).join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  end: { flexGrow: 1, flexBasis: 160 },
});
