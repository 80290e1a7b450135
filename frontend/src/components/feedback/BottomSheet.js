import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CONTENT_COLUMN,
  createStyles,
  GAP,
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_PADDING,
} from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';

const TOP_MARGIN = 48;

/** A sheet that is open while it is mounted. `children` scroll, and `footer` stays in view. */
export function BottomSheet({ title, onDismiss, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsScreenFocused();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const size = {
    maxHeight: useWindowDimensions().height - insets.top - TOP_MARGIN,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + SCREEN_PADDING,
  };

  // Runs before the portal mounts `children`, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A portal would cover the screen that a link opens above the sheet's own.
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.modal}
      >
        <Animated.View entering={SlideInDown.duration(220)} style={[styles.sheet, size]}>
          <View style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <Touchable
              aria-label={t('common.close')}
              style={styles.closeButton}
              onPress={onDismiss}
            >
              <Icon name="close" tone="neutral" />
            </Touchable>
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles((palette) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    ...CONTENT_COLUMN,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: SCREEN_PADDING,
    paddingBottom: GAP,
  },
  title: { flex: 1 },
  closeButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.inset,
  },
  content: { gap: GAP, paddingHorizontal: SCREEN_PADDING },
  footer: { gap: GAP, paddingTop: GAP, paddingHorizontal: SCREEN_PADDING },
}));
