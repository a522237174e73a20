import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dismissNotice, useNotice } from '../notices';
import { useAnnouncement } from '../platform/announcements';
import { corners, space, themedStyles } from '../theme';
import { ActionButton, RoundButton } from './ActionButton';
import { AppText } from './AppText';

/** Each screen has one, since a sheet would cover a single host at the root. It takes room, so it never hides a control. */
export function NoticeHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = useNotice();
  const notice = useIsFocused() ? current : null;
  useAnnouncement(notice?.message);

  if (!notice) return null;

  function act() {
    dismissNotice();
    notice.action.onPress();
  }

  return (
    <View style={[styles.notice, notice.tone === 'error' && styles.error]}>
      <AppText role="alert" variant="small" style={styles.message}>
        {notice.message}
      </AppText>
      {notice.action && <ActionButton variant="link" label={notice.action.label} onPress={act} />}
      <RoundButton plain icon={X} tone="muted" label={t('dismiss')} onPress={dismissNotice} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: space.sm,
    paddingLeft: space.md,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.danger },
  message: { flexGrow: 1, flexBasis: 120, paddingVertical: space.sm },
}));
