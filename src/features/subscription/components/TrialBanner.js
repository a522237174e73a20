import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Glyph, Tap } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { TOUCH_TARGET, corners, space, textWidth } from '@/shared/theme';
import { useEntitlement } from '../hooks/useEntitlement';

export function TrialBanner() {
  const { t } = useTranslation('subscription');
  const go = useGo();
  const { status, daysLeft } = useEntitlement();
  if (status !== 'trial' && status !== 'expired') return null;
  return (
    <Tap style={styles.banner} onPress={() => go('Paywall')}>
      <Glyph icon={Hourglass} tone="primary" size={16} />
      <AppText variant="caption" tone="muted">
        {t(`banner.${status}`, { count: daysLeft })}
      </AppText>
      <Glyph icon={ChevronRight} size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(180),
    justifyContent: 'flex-end',
    borderRadius: corners.md,
  },
});
