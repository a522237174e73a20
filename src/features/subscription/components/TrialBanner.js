import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { AppText, Glyph, Tap } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { TOUCH_TARGET, corners, space, themedStyles, tintOf } from '@/shared/theme';
import { useEntitlement } from '../hooks/useEntitlement';

export function TrialBanner() {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const go = useGo();
  const { status, daysLeft } = useEntitlement();
  if (status !== 'trial' && status !== 'expired') return null;
  return (
    <Tap style={styles.banner} onPress={() => go('Paywall')}>
      <Glyph icon={Hourglass} tone="primary" size={16} />
      <AppText variant="small" style={styles.words}>
        {t(`banner.${status}`, { count: daysLeft })}
      </AppText>
      <Glyph icon={ChevronRight} size={16} />
    </Tap>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.md,
    backgroundColor: tintOf(colors.primary),
  },
  words: { flex: 1 },
}));
