import { StyleSheet, View } from 'react-native';
import { Tag, Tap } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { TOUCH_TARGET, corners } from '@/shared/theme';
import { useKeptNotice } from '../useKeptNotice';
import { useStanding } from '../useStanding';

export function SyncBadge() {
  const go = useGo();
  useKeptNotice();
  const { kind, icon, tone, words } = useStanding();
  // Every tap passes through "Pending" and "Synced", which a screen reader should not keep reading out.
  const isNews = kind === 'failed' || kind === 'offline';
  return (
    <View role="status" aria-live={isNews ? 'polite' : 'off'} style={styles.badge}>
      <Tap label={words} style={styles.target} onPress={() => go('FailedChanges')}>
        <Tag icon={icon} tone={tone} label={words} />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', flexShrink: 1 },
  target: { flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, borderRadius: corners.sm },
});
