import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from './Touchable';
import { createStyles, MIN_TARGET_SIZE, RADII, SCREEN_PADDING } from '../../theme';
import { Text } from '../display/Text';

/** Centers a selected pill that would otherwise lie beyond the edge of the screen. */
function getScrollOffset(pill, viewportWidth) {
  if (!pill || !viewportWidth || pill.x + pill.width < viewportWidth) return 0;
  return pill.x + (pill.width - viewportWidth) / 2;
}

/** A scrolling row of single-choice pills. Pass `isOnCard` where the background is a card. */
export function FilterPills({ options, value, onChange, isOnCard = false }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [layoutsByValue, setLayoutsByValue] = useState({});
  const scrollOffset = getScrollOffset(layoutsByValue[value], viewportWidth);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function recordLayout(optionValue, layout) {
    setLayoutsByValue((layouts) => ({ ...layouts, [optionValue]: layout }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onLayout={({ nativeEvent }) => recordLayout(option.value, nativeEvent.layout)}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="strong"
              tone={isSelected ? 'onBrand' : 'neutral'}
              style={[
                styles.pill,
                isOnCard && styles.pillOnCard,
                isSelected && styles.selectedPill,
              ]}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  row: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    fontSize: 14,
    backgroundColor: palette.card,
  },
  pillOnCard: { backgroundColor: palette.inset },
  selectedPill: { backgroundColor: palette.brand },
}));
