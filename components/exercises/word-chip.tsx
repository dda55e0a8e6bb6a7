import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RaisedPressable } from '@/components/ui/raised-pressable';
import { durations, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { triggerHaptic } from '@/services/haptics';
import type { Point } from '@/utils/tile-selection';

/** Less than a scroll view's touch slop, so that the chip takes the gesture first. */
const DRAG_START_DISTANCE = 6;
const LIFTED_SCALE = 1.08;

interface WordChipProps {
  /** Receives the chip's resting position, which a drag does not move. */
  ref?: Ref<View>;
  label: string;
  hint: string;
  tone: 'surface' | 'success' | 'danger';
  isLocked: boolean;
  isDragged: boolean;
  onPress(): void;
  onDragStart(): void;
  /** `translation` is null if the drag was cancelled. */
  onDragEnd(translation: Point | null): void;
  children: ReactNode;
}

function measureTranslation(origin: Point, touch: { absoluteX: number; absoluteY: number }): Point {
  'worklet';
  return { x: touch.absoluteX - origin.x, y: touch.absoluteY - origin.y };
}

export function WordChip({ ref, isLocked, isDragged, ...props }: WordChipProps) {
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  // The gesture's own translation omits the movement before it activates, much of a fast drag.
  const origin = useSharedValue({ x: 0, y: 0 });
  // A pointer that ends a drag over the chip also produces a press in a browser.
  const hasDragged = useSharedValue(false);

  function startDrag() {
    triggerHaptic('light');
    props.onDragStart();
  }

  const { onDragEnd } = props;
  const pan = Gesture.Pan()
    .enabled(!isLocked)
    .minDistance(DRAG_START_DISTANCE)
    .onBegin((event) => {
      origin.set({ x: event.absoluteX, y: event.absoluteY });
      hasDragged.set(false);
    })
    .onStart(() => {
      scale.set(withTiming(LIFTED_SCALE, { duration: durations.fast }));
      hasDragged.set(true);
      scheduleOnRN(startDrag);
    })
    .onUpdate((event) => offset.set(measureTranslation(origin.get(), event)))
    .onEnd((event, isCompleted) => {
      scheduleOnRN(onDragEnd, isCompleted ? measureTranslation(origin.get(), event) : null);
      scale.set(withTiming(1, { duration: durations.fast }));
      offset.set(withTiming({ x: 0, y: 0 }, { duration: durations.fast }));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  function pressChip() {
    if (!hasDragged.get()) props.onPress();
  }

  return (
    <View ref={ref} collapsable={false} style={[styles.chip, isDragged && styles.dragged]}>
      <GestureDetector gesture={pan}>
        <Animated.View style={dragStyle}>
          <RaisedPressable
            aria-label={props.label}
            accessibilityHint={isLocked ? undefined : props.hint}
            tone={props.tone}
            disabled={isLocked}
            isDimmed={false}
            onPress={pressChip}
            faceStyle={styles.face}
          >
            {props.children}
          </RaisedPressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  dragged: { zIndex: 1 },
  face: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE + spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
