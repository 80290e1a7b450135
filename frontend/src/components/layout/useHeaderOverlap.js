import { useState } from 'react';

const MAX_SCROLL_OFFSET = 12;

/** Ends the overlap once the content has scrolled, so that no text passes over the gradient. */
export function useHeaderOverlap(hasOverlap) {
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsScrolled(nativeEvent.contentOffset.y > MAX_SCROLL_OFFSET);
  }

  return {
    isOverlapping: hasOverlap && !isScrolled,
    scrollProps: hasOverlap ? { onScroll: handleScroll, scrollEventThrottle: 16 } : {},
  };
}
