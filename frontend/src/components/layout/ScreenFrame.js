import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBackground } from './HeaderBackground';
import { CONTENT_COLUMN, createStyles, GAP, RADII, SCREEN_PADDING } from '../../theme';
import { OfflineBanner, useHasOfflineBanner } from '../feedback/OfflineBanner';

const FLOATING_ACTION_CLEARANCE = 84;

/** Returns the vertical padding of the scrolling content in a frame with these props. */
export function getContentPadding({ hasOverlap, floatingAction }) {
  return {
    paddingTop: hasOverlap ? 0 : 14,
    paddingBottom: floatingAction ? FLOATING_ACTION_CLEARANCE : SCREEN_PADDING,
  };
}

/**
 * The fixed parts of every screen: `header`, the offline banner, `floatingAction`, and a `footer`
 * that stays above the keyboard. `Screen` and `ListScreen` add scrolling content.
 */
export function ScreenFrame({
  header,
  hasOverlap,
  isFullWidth,
  footer,
  floatingAction,
  offlineMessage,
  onFooterLayout,
  children,
}) {
  const styles = useStyles();
  const hasOfflineBanner = useHasOfflineBanner();
  const insets = useSafeAreaInsets();
  const isAboveBottomBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveBottomBar ? 0 : insets.bottom;
  return (
    <View style={styles.page}>
      <HeaderBackground hasOverlap={hasOverlap}>{header}</HeaderBackground>
      <View style={[styles.body, !isFullWidth && CONTENT_COLUMN]}>
        {children}
        {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
      </View>
      <KeyboardStickyView
        enabled={Boolean(footer)}
        offset={{ opened: bottomInset }}
        style={[footer && styles.footer, { paddingBottom: bottomInset }]}
      >
        {(footer || hasOfflineBanner) && (
          <View style={styles.footerContent} onLayout={onFooterLayout}>
            {hasOfflineBanner && <OfflineBanner message={offlineMessage} />}
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  floatingAction: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    borderRadius: RADII.button,
    boxShadow: `0 4px 14px -2px ${palette.backdrop}`,
  },
  footer: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.card },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
}));
