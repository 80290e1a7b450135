import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BoardColumn, COLUMN_PADDING } from './BoardColumn';
import { TaskCard } from './TaskCard';
import { createStyles, GAP, RADII, SCREEN_PADDING } from '../../../theme';
import { getColumnStride, getColumnWidth } from '../boardLayout';
import { useBoardDrag } from '../useBoardDrag';

/** The copy of the dragged card that follows the pointer, above all columns. */
function DragPreview({ frame, drag, pointerPosition }) {
  const styles = useStyles();
  const left = -frame.x - drag.grabOffset.x;
  const top = -frame.y - drag.grabOffset.y;
  const width = getColumnWidth(frame.width) - 2 * COLUMN_PADDING;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = pointerPosition.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '2.5deg' }] };
  });
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { left, top, width }, animatedStyle]}
    >
      <TaskCard task={drag.task} />
    </Animated.View>
  );
}

function BoardContent({ frame, columns, onMove, ...columnProps }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const dragControl = useBoardDrag(frame, scrollRef, onMove);
  const { drag, pointerPosition, handleScroll } = dragControl;
  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={!drag}
        showsHorizontalScrollIndicator={false}
        snapToInterval={getColumnStride(frame.width)}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column) => (
          <BoardColumn
            key={column.status}
            column={column}
            width={getColumnWidth(frame.width)}
            dragControl={dragControl}
            {...columnProps}
          />
        ))}
      </ScrollView>
      {drag && <DragPreview frame={frame} drag={drag} pointerPosition={pointerPosition} />}
    </>
  );
}

/** One column per status. Dropping a card on a column calls `onMove(task, status)`. */
export function TaskBoard(props) {
  const styles = useStyles();
  const boardRef = useRef(null);
  const [frame, setFrame] = useState(null);

  function measureFrame() {
    boardRef.current?.measure((_x, _y, width, _height, pageX, pageY) => {
      // A module that is not in front has no size.
      if (width > 0) setFrame({ x: pageX, y: pageY, width });
    });
  }

  return (
    <View ref={boardRef} style={styles.board} onLayout={measureFrame}>
      {frame && <BoardContent frame={frame} {...props} />}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  preview: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: RADII.card,
    boxShadow: `0 12px 28px -10px ${palette.backdrop}`,
  },
}));
