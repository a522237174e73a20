import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { View } from 'react-native';
import { firstOfMonth, lastOfMonth } from '#core/basics/dates.js';
import { emptyDay, isBadDay } from '#core/journal/days.js';
import { factorEntry } from '#core/factors/index.js';
import { AppText, Cluster, DayCell, Glyph, MonthGrid, Panel } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { space, themedStyles, useColors } from '@/shared/theme';
import { useDays } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';

function Mark({ entry }) {
  const formats = useFormats();
  const tone = entry.present ? 'onAccent' : 'muted';
  const figure = entry.doses.length || entry.amount;
  if (figure === null) return <Glyph icon={entry.present ? Check : Minus} tone={tone} size={16} />;
  return (
    <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
      {formats.number(figure)}
    </AppText>
  );
}

function Key({ swatch, label }) {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <View style={swatch} />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

/** The factor's month beside the bad days. A day opens its editor. */
export function FactorCalendar({ factor, today }) {
  const { t, answer } = useFactorText();
  const formats = useFormats();
  const colors = useColors();
  const styles = useStyles();
  const go = useGo();
  const [month, setMonth] = useState(firstOfMonth(today));
  const days = useDays(month, lastOfMonth(month));

  function renderDay(date) {
    const day = days?.find((each) => each.date === date) ?? emptyDay(date);
    const entry = factorEntry(day, factor.id);
    const recorded = entry.present !== null;
    const spoken = [formats.date(date, 'weekdayDay'), answer(factor, entry), isBadDay(day) && t('page.badDay')];
    return (
      <DayCell
        label={spoken.filter(Boolean).join(', ')}
        caption={Number(date.slice(8))}
        fill={recorded ? colors[entry.present ? 'factors' : 'raised'] : undefined}
        current={date === today}
        disabled={date > today && !recorded}
        onPress={() => go('FactorEntry', { date, factorId: factor.id })}
      >
        {recorded && <Mark entry={entry} />}
        {isBadDay(day) && <View style={[styles.dot, styles.corner]} />}
      </DayCell>
    );
  }

  return (
    <Panel style={styles.panel}>
      <MonthGrid month={month} lastDate={today} onMonthChange={setMonth} renderDay={renderDay} />
      <Cluster aria-hidden style={styles.legend}>
        <Key swatch={[styles.swatch, { backgroundColor: colors.factors }]} label={t('terms:yes')} />
        <Key swatch={[styles.swatch, styles.no]} label={t('terms:no')} />
        <Key swatch={[styles.gap, styles.swatch]} label={t('terms:notRecorded')} />
        <Key swatch={styles.dot} label={t('page.badDay')} />
      </Cluster>
    </Panel>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  panel: { paddingHorizontal: space.sm, paddingTop: space.sm },
  dot: {
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.symptoms,
  },
  corner: { position: 'absolute', top: -4, right: -4 },
  legend: { justifyContent: 'center', columnGap: space.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  no: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.hairline },
  gap: boxes.dashed,
}));
