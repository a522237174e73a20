import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLoggedDay, worstIntensity } from '#core/journal/days.js';
import { AppText, DayCell, Glyph } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { themedStyles, useColors } from '@/shared/theme';

const Figure = ({ children }) => (
  <AppText variant="figure" tone="onIntensity" maxFontSizeMultiplier={1.5}>
    {children}
  </AppText>
);

/**
 * A day's worst intensity: its number, a tick for none, a dot when it was not answered, a gap when nothing was logged.
 * It says nothing until `days` have been read.
 */
export function IntensityCell({ days, ...cell }) {
  const day = days?.find(({ date }) => date === cell.date);
  const isLogged = days && Boolean(day) && isLoggedDay(day);
  return (
    <MarkedCell
      worst={day && !cell.disabled ? worstIntensity(day) : null}
      isLogged={!cell.disabled && isLogged}
      {...cell}
    />
  );
}

// Most answers leave the day's mark as it is.
const MarkedCell = memo(function MarkedCell({ date, worst, isLogged, onPick, ...cell }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const colors = useColors();
  const styles = useStyles();

  let mark = { meaning: t('mark.gap') };
  if (isLogged === undefined) mark = { fill: 'transparent' };
  else if (worst > 0)
    mark = { meaning: t('mark.worst', { worst }), fill: colors.intensity[worst], content: <Figure>{worst}</Figure> };
  else if (worst === 0)
    mark = {
      meaning: t('terms:measure.noSymptoms'),
      fill: colors.intensity[0],
      content: <Glyph icon={Check} tone="onIntensity" size={16} />,
    };
  else if (isLogged) mark = { meaning: t('mark.logged'), fill: colors.hairline, content: <View style={styles.dot} /> };

  return (
    <DayCell
      label={[formats.date(date, 'full'), mark.meaning].filter(Boolean).join(': ')}
      fill={mark.fill}
      onPress={() => onPick(date)}
      {...cell}
    >
      {mark.content}
    </DayCell>
  );
});

export function IntensityDisc({ intensity }) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { backgroundColor: useColors().intensity[intensity] }]}>
      <Figure>{intensity}</Figure>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.text },
  disc: { minWidth: 32, minHeight: 32, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
}));
