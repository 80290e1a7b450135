import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { TaskCard } from './TaskCard';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { createStyles, RADII } from '../../../theme';

// A finger that moves earlier scrolls the column or the board.
const LONG_PRESS_DURATION_MS = 250;

/** A card that starts a drag on a long press. `dragControl` comes from `useBoardDrag`. */
export function DraggableTaskCard({ task, dragControl, onChooseStatus }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { drag, pointerPosition, startDrag, updateDrag, dropTask, endDrag } = dragControl;
  const isDragged = drag?.task.id === task.id;
  // The release of a press that became a drag must not open the task.
  const hasPressDraggedRef = useRef(false);

  const gesture = Gesture.Pan()
    .enabled(isOnline && !task.isMoving && (!drag || isDragged))
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      pointerPosition.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(startDrag, task, { x, y }, absoluteX);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      pointerPosition.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(updateDrag, absoluteX);
    })
    .onEnd(({ absoluteX }, isReleased) => {
      if (isReleased) scheduleOnRN(dropTask, absoluteX);
      scheduleOnRN(endDrag);
    });

  useEffect(() => {
    if (!isDragged) return undefined;
    hasPressDraggedRef.current = true;
    // A live event can remove this card in the middle of a drag, and its gesture with it.
    return endDrag;
  }, [isDragged, endDrag]);

  function handlePressIn() {
    hasPressDraggedRef.current = false;
  }

  function handlePress() {
    if (!hasPressDraggedRef.current) openRoute('Task', { id: task.id });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <View style={isDragged && styles.hiddenCard}>
          <TaskCard
            task={task}
            onPressIn={handlePressIn}
            onPress={handlePress}
            onChooseStatus={onChooseStatus}
          />
        </View>
        {isDragged && <View style={styles.placeholder} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((palette) => ({
  hiddenCard: { opacity: 0 },
  placeholder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.tones.primary.foreground,
    borderRadius: RADII.card,
    opacity: 0.45,
  },
}));
