import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getContentPadding, ScreenFrame } from './ScreenFrame';
import { useHeaderOverlap } from './useHeaderOverlap';
import { useRefreshControl } from './useRefreshControl';
import { GAP, SCREEN_PADDING } from '../../theme';

// The space below the caret for the rest of the focused field and its error message.
const FIELD_CLEARANCE = 44;

/** A scrolling screen. It takes the props of `ScreenFrame`. */
export function Screen({ onRefresh, children, ...frameProps }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverlapping, scrollProps } = useHeaderOverlap(frameProps.hasOverlap);
  return (
    <ScreenFrame
      {...frameProps}
      hasOverlap={isOverlapping}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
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
