import { openURL } from 'expo-linking';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../platform/announcements';
import { corners, space, tintOf, useColors } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** A tinted message. A `danger` one is announced at once. Children, such as a button, go below the text. */
export function Callout({ tone = 'muted', icon, title, text, style, children }) {
  const color = useColors()[tone];
  useAnnouncement(tone === 'danger' && [title, text].filter(Boolean).join('. '));
  const alarming = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: tintOf(color), borderColor: `${color}40` }, style]}
    >
      <Glyph icon={icon ?? (alarming ? TriangleAlert : Info)} tone={tone} />
      <View style={styles.words}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        {text ? <AppText variant="small">{text}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

// A device that cannot place calls rejects, and the number stays on screen.
const call = () => openURL('tel:112').catch(() => {});

export const CallEmergency = (button) => <ActionButton compact icon={Phone} onPress={call} {...button} />;

/** The fixed advice for an emergency sign. It needs no network and no subscription. */
export function UrgentCare() {
  const { t } = useTranslation();
  return (
    <Callout tone="danger" title={t('urgentTitle')} text={t('terms:urgentCare')}>
      <CallEmergency variant="secondary" label={t('callEmergency')} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: corners.md, borderWidth: 1 },
  words: { flex: 1, gap: space.sm },
});
