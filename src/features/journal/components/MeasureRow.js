import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph, RowGroup, Tap } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { TOUCH_TARGET, corners, space, textWidth } from '@/shared/theme';

const FIVE_TARGETS_WIDE = 5 * TOUCH_TARGET + space.sm;

export const MeasureGroup = (group) => <RowGroup style={styles.group} {...group} />;

/** A name with its answers beside it, or below it on a narrow screen and in large type. */
export function AnswerLine({ name, children }) {
  return (
    <View style={styles.line}>
      <View style={styles.name}>{name}</View>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

const TitleButton = memo(function TitleButton({ date, part, icon, title, name, caption }) {
  const go = useGo();
  return (
    <Tap
      label={caption ? `${name}, ${caption}` : name}
      style={styles.title}
      onPress={() => go('DayEditor', { date, part })}
    >
      <Glyph icon={icon} tone={part} size={16} />
      <View style={styles.words}>
        <AppText variant="small" style={styles.bold}>
          {title}
        </AppText>
        {caption && (
          <AppText variant="caption" tone="muted" style={styles.light}>
            {caption}
          </AppText>
        )}
      </View>
    </Tap>
  );
});

/**
 * A card of one line. Its title opens the editor of that `part` of the day.
 * @param {{name?: string, below?: import('react').ReactNode}} props `name` is the title in full.
 */
export function MeasureRow({ date, part, icon, title, name = title, caption, below, children }) {
  const button = <TitleButton {...{ date, part, icon, title, name, caption }} />;
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <AnswerLine name={button}>{children}</AnswerLine>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xs },
  card: { gap: space.xs, paddingVertical: space.xs, paddingLeft: 12, paddingRight: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexBasis: textWidth(92) },
  answers: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(FIVE_TARGETS_WIDE) },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, borderRadius: corners.sm },
  words: { flex: 1 },
  bold: { fontWeight: '700' },
  light: { fontWeight: '400' },
});
