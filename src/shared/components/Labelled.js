import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../platform/announcements';
import { space } from '../theme';
import { AppText } from './AppText';
import { Subtitle } from './Subtitle';

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hideLabel, error, hint, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.stack, style]}>
      {!hideLabel && (
        <AppText variant="eyebrow" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="small" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      <Subtitle text={!error && hint} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
