import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetFrame } from '../platform/SheetFrame';
import { space, themedStyles } from '../theme';
import { RoundButton } from './ActionButton';
import { AppText } from './AppText';
import { ScreenBody } from './ScreenBody';
import { Subtitle } from './Subtitle';

/**
 * The frame of a route whose kind is `sheet`. A swipe can close it without asking, so keep typed text in a draft.
 * @param {object} props
 * @param {boolean} [props.tall] Keeps its full height, for content that grows and shrinks.
 */
export function SheetPage({ title, subtitle, tall, children, ...body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const close = () => navigation.goBack();
  return (
    <SheetFrame label={title} tall={tall} onClose={close}>
      <View collapsable={false} style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" level={1}>
            {title}
          </AppText>
          <Subtitle text={subtitle} />
        </View>
        <RoundButton icon={X} label={t('close')} onPress={close} />
      </View>
      <ScreenBody {...body}>{children}</ScreenBody>
    </SheetFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  titles: { flex: 1 },
}));
