import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A `CellRendererComponent` for FlashList. A layout event can arrive after the list has shrunk, and
 * FlashList's `onLayout` of that earlier render throws for its outdated index
 * (https://github.com/Shopify/flash-list/issues/2291). So only the current `onLayout` is called.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
