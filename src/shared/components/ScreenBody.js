import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withdrawOffer } from '../notices';
import { FormScrollView } from '../platform/FormScrollView';
import { CONTENT_WIDTH, space, themedStyles } from '../theme';
import { NoticeHost } from './NoticeHost';
import { ScrollerContext } from './Revealed';

/**
 * What pages and sheets share: scrolling content, notices and a footer, clear of the home bar.
 * @param {object} props
 * @param {boolean} [props.dense] Stacks the children 8 apart.
 * @param {boolean} [props.keepsUndo] An Undo that is on offer stays when this screen opens.
 */
export function ScreenBody({ scroll = true, scrollRef, footer, dense, keepsUndo, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  useEffect(() => {
    if (!keepsUndo) withdrawOffer();
  }, [keepsUndo]);
  return (
    <ScrollerContext value={scroller}>
      {scroll ? (
        <FormScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, dense && styles.dense]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.column, styles.content, styles.fixed]}>{children}</View>
      )}
      <View style={[styles.column, !aboveTabBar && { paddingBottom: bottom }]}>
        <NoticeHost />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ScrollerContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  dense: { gap: space.sm },
  fixed: { flex: 1, paddingBottom: 0 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
