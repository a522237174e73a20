import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardFrame } from '../platform/KeyboardFrame';
import { CONTENT_WIDTH, space, themedStyles } from '../theme';
import { RoundButton } from './ActionButton';
import { AppText } from './AppText';
import { Cluster } from './Cluster';
import { ScreenBody } from './ScreenBody';

/**
 * A whole screen. Its children are stacked 16 apart.
 * @param {object} props
 * @param {boolean | (() => void)} [props.back] Shows a Back button, which goes back unless this is a function.
 * @param {import('react').ReactNode} [props.action] Stands at the title's right; usually a quiet ActionButton.
 * @param {import('react').ReactNode} [props.footer] Stays in view, above the keyboard.
 * @param {boolean} [props.scroll] False when a child scrolls by itself.
 */
export function Page({ title, subtitle, back, action, children, ...body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardFrame style={styles.page}>
      <View style={{ height: top }} />
      {back ? (
        <Cluster spread style={styles.bar}>
          <RoundButton
            icon={ChevronLeft}
            label={t('back')}
            onPress={back === true ? () => navigation.goBack() : back}
          />
          {action}
        </Cluster>
      ) : null}
      <ScreenBody {...body}>
        {title ? (
          <View style={[styles.heading, !back && styles.tabHeading]}>
            <Cluster spread>
              <AppText variant={back ? 'title' : 'display'} level={1}>
                {title}
              </AppText>
              {!back && action}
            </Cluster>
            {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
          </View>
        ) : null}
        {children}
      </ScreenBody>
    </KeyboardFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  heading: { gap: space.xs },
  tabHeading: { marginTop: space.sm },
}));
