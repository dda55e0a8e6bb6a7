import { use, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { FooterScrollLock } from '@/components/ui/footer-content';
import { Icon, type IconName } from '@/components/ui/icon';
import { DISABLED_OPACITY, edgeHeights, OUTLINE_WIDTH, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const HALO_WIDTH = 9;
const ICON_RATIO = 0.43;
const CANCEL_DISTANCE = 80;
/** A shorter press is a tap. */
const MIN_HOLD_MS = 350;

interface RecordButtonProps {
  label: string;
  icon: IconName;
  /** The diameter without the halo. */
  size: number;
  isRecording: boolean;
  /** The input level from 0 to 1, which widens the halo. */
  level: number;
  disabled?: boolean;
  onPress(): void;
}

export type HoldOutcome = 'released' | 'cancelled' | 'tapped';

interface HoldButtonProps extends RecordButtonProps {
  onHoldStart(): void;
  onCancelRangeChange(isInCancelRange: boolean): void;
  onHoldEnd(outcome: HoldOutcome): void;
}

function RecordFace({
  icon,
  size,
  isRecording,
  level,
  isDown,
}: RecordButtonProps & { isDown: boolean }) {
  const { colors } = useTheme();
  const circle = [styles.circle, { width: size, height: size }];
  return (
    <>
      <View
        style={[
          circle,
          isRecording
            ? {
                backgroundColor: colors.dangerBackground,
                transform: [{ scale: 1.12 + level * 0.16 }],
              }
            : { backgroundColor: colors.primaryEdge },
        ]}
      />
      <View
        style={[
          circle,
          styles.face,
          isRecording
            ? { backgroundColor: colors.record, borderColor: colors.ink }
            : { backgroundColor: colors.primary, borderColor: colors.primaryEdge },
          !isDown && styles.raised,
        ]}
      >
        <Icon name={icon} size={Math.round(size * ICON_RATIO)} color="ink" />
      </View>
    </>
  );
}

function getTargetStyle({ size, disabled }: RecordButtonProps) {
  const diameter = size + 2 * HALO_WIDTH;
  return [styles.target, { width: diameter, height: diameter }, disabled && styles.dimmed];
}

export function TapRecordButton(props: RecordButtonProps) {
  const { label, disabled, isRecording, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={getTargetStyle(props)}
    >
      {({ pressed }) => <RecordFace {...props} isDown={pressed || isRecording} />}
    </Pressable>
  );
}

/** A screen reader's activation calls `onPress` instead of holding. */
export function HoldRecordButton(props: HoldButtonProps) {
  const { label, disabled, isRecording, onHoldStart, onCancelRangeChange, onHoldEnd } = props;
  const originRef = useRef({ pageX: 0, pageY: 0, timestamp: 0 });
  const setScrollLock = use(FooterScrollLock);
  useEffect(() => () => setScrollLock(false), [setScrollLock]);

  function isInCancelRange({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY } = originRef.current;
    return Math.hypot(nativeEvent.pageX - pageX, nativeEvent.pageY - pageY) > CANCEL_DISTANCE;
  }

  function handleGrant({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    originRef.current = { pageX, pageY, timestamp };
    setScrollLock(true);
    onHoldStart();
  }

  function endHold(outcome: HoldOutcome) {
    setScrollLock(false);
    onHoldEnd(outcome);
  }

  function handleRelease(event: GestureResponderEvent) {
    if (isInCancelRange(event)) return endHold('cancelled');
    const heldMs = event.nativeEvent.timestamp - originRef.current.timestamp;
    endHold(heldMs < MIN_HOLD_MS ? 'tapped' : 'released');
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={disabled ? undefined : props.onPress}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onCancelRangeChange(isInCancelRange(event))}
      onResponderRelease={handleRelease}
      // The system took the touch, so the recording goes on until the next tap.
      onResponderTerminate={() => endHold('tapped')}
      style={getTargetStyle(props)}
    >
      <RecordFace {...props} isDown={isRecording} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    userSelect: 'none',
  },
  circle: { position: 'absolute', borderRadius: radius.pill },
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: OUTLINE_WIDTH },
  raised: { transform: [{ translateY: -edgeHeights.button }] },
  dimmed: { opacity: DISABLED_OPACITY },
});
