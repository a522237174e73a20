import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dismissNotice, takeOffer, useNotice } from '../notices';
import { useAnnouncement } from '../platform/announcements';
import { corners, space, themedStyles } from '../theme';
import { ActionButton, RoundButton } from './ActionButton';
import { AppText } from './AppText';

/** Each screen has one, since a sheet would cover a single host at the root. It takes room, so it never hides a control. */
export function NoticeHost() {
  const current = useNotice();
  // What was saved is drawn first, and its notice a frame later.
  const drawn = useDeferredValue(current);
  const notice = useIsFocused() && current ? drawn : null;
  useAnnouncement(notice?.message);
  return notice && <NoticeBar notice={notice} />;
}

const NoticeBar = memo(function NoticeBar({ notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.notice, notice.tone === 'error' && styles.error]}>
      <AppText role="alert" variant="small" style={styles.message}>
        {notice.message}
      </AppText>
      {notice.action && <ActionButton variant="link" label={notice.action.label} onPress={takeOffer} />}
      <RoundButton plain icon={X} tone="muted" label={t('dismiss')} onPress={dismissNotice} />
    </View>
  );
});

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
