import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { getColumnStride, getScrollDirection, getStatusAt } from './boardLayout';

const AUTO_SCROLL_INTERVAL_MS = 650;

/**
 * The state of a drag on the board. `frame` is the board's `{x, y, width}` in the window, and
 * `scrollRef` its horizontal scroll view, which must report to `handleScroll`.
 */
export function useBoardDrag(frame, scrollRef, onDrop) {
  const [drag, setDrag] = useState(null);
  const [targetStatus, setTargetStatus] = useState(null);
  const [scrollDirection, setScrollDirection] = useState(0);
  // The card follows this value on the UI thread, without a render.
  const pointerPosition = useSharedValue({ x: 0, y: 0 });
  // Gesture and scroll events can arrive before the next render, so their handlers read refs.
  const gestureRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function getTargetStatus(pointerX) {
    return getStatusAt(pointerX - frame.x + scrollOffsetRef.current, frame.width);
  }

  /** `grabOffset` is the position of the pointer within the card. */
  function startDrag(task, grabOffset, pointerX) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    gestureRef.current = { task, pointerX };
    setDrag({ task, grabOffset });
  }

  function updateDrag(pointerX) {
    if (!gestureRef.current) return;
    gestureRef.current.pointerX = pointerX;
    setTargetStatus(getTargetStatus(pointerX));
    setScrollDirection(getScrollDirection(pointerX - frame.x, frame.width));
  }

  function dropTask(pointerX) {
    if (gestureRef.current) onDrop(gestureRef.current.task, getTargetStatus(pointerX));
  }

  const endDrag = useCallback(() => {
    gestureRef.current = null;
    setDrag(null);
    setTargetStatus(null);
    setScrollDirection(0);
  }, []);

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.x;
    if (gestureRef.current) updateDrag(gestureRef.current.pointerX);
  }

  // Scrolls by one column at a time while the pointer rests near an edge.
  useEffect(() => {
    if (scrollDirection === 0) return undefined;
    const stride = getColumnStride(frame.width);
    const timer = setInterval(() => {
      const columnIndex = Math.round(scrollOffsetRef.current / stride) + scrollDirection;
      scrollRef.current.scrollTo({ x: columnIndex * stride });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scrollDirection, frame.width, scrollRef]);

  return {
    drag,
    targetStatus,
    pointerPosition,
    startDrag,
    updateDrag,
    dropTask,
    endDrag,
    handleScroll,
  };
}
