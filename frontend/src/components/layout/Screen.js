import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getContentPadding, ScreenFrame } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';
import { GAP, SCREEN_PADDING } from '../../theme';

// Keeps the focused field and its error message above the footer.
const KEYBOARD_OFFSET = 120;

/** A scrolling screen. It takes the props of `ScreenFrame`. */
export function Screen({ onRefresh, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, getContentPadding(frameProps)]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING },
});
