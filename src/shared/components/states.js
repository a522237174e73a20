import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space, themedStyles, useColors } from '../theme';
import { AppText } from './AppText';
import { IconDisc } from './Glyph';

/** What stands where there is nothing yet. `text` says what to do next, and children may be the way to do it. */
export function EmptyNote({ icon, title, level, text, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && <IconDisc icon={icon} size={48} />}
      <AppText variant="heading" level={level} centered>
        {title}
      </AppText>
      {text ? (
        <AppText variant="small" tone="muted" centered>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

/** The platform's own, since Paper's takes time from the very work that it waits for. */
export function Spinner({ label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { primary } = useColors();
  return (
    <View style={styles.waiting}>
      <ActivityIndicator color={primary} aria-label={label ?? t('loading')} />
      {label ? (
        <AppText tone="muted" centered>
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

/** `fraction` runs from 0 to 1; without it the bar only shows activity. */
export function Progress({ label, fraction }) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={fraction} indeterminate={fraction === undefined} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ boxes }) => ({
  empty: { ...boxes.card, alignItems: 'center', gap: space.sm, padding: space.lg },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  progress: { gap: space.sm },
  bar: { height: 4, borderRadius: 2, overflow: 'hidden' },
}));
