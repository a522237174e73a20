import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetFrame } from '../platform/SheetFrame';
import { space, themedStyles } from '../theme';
import { RoundButton } from './ActionButton';
import { AppText } from './AppText';
import { ScreenBody } from './ScreenBody';
import { Subtitle } from './Subtitle';

// A small phone's keyboard leaves less, and with large text the header and footer would then cover the form.
const ROOMY_HEIGHT = 400;

/**
 * The frame of a route whose kind is `sheet`. A swipe can close it without asking, so keep typed text in a draft.
 * @param {object} props
 * @param {boolean} [props.tall] Keeps its full height, for content that grows and shrinks.
 * @param {import('react').ReactNode} [props.recap] Repeats part of the form above the footer, while there is room.
 */
export function SheetPage({ title, subtitle, tall, recap, footer, children, ...body }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const close = () => navigation.goBack();
  const [cramped, setCramped] = useState(false);
  const measure = ({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOMY_HEIGHT);
  const foot = footer && (
    <>
      {!cramped && recap}
      {footer}
    </>
  );
  return (
    <SheetFrame label={title} tall={tall} onClose={close}>
      <View style={styles.room} onLayout={tall ? measure : undefined}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading" level={1}>
              {title}
            </AppText>
            {!cramped && <Subtitle text={subtitle} />}
          </View>
          <RoundButton icon={X} label={t('close')} onPress={close} />
        </View>
        <ScreenBody {...body} footer={foot}>
          {cramped && <Subtitle text={subtitle} />}
          {children}
        </ScreenBody>
      </View>
    </SheetFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  room: { flexGrow: 1, flexShrink: 1 },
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
