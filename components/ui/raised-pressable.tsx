import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  DISABLED_OPACITY,
  edgeHeights,
  OUTLINE_WIDTH,
  radius,
  type ColorName,
} from '@/constants/theme';
import { OnPrimaryTheme } from '@/contexts/theme-context';
import { useTheme } from '@/hooks/use-theme';
import { triggerHaptic } from '@/services/haptics';

const TONES = {
  surface: { face: 'surface', outline: 'outline', edge: 'controlEdge' },
  panel: { face: 'infoBackground', outline: 'outline', edge: 'controlEdge' },
  selected: { face: 'selected', outline: 'outline', edge: 'primaryEdge' },
  primary: { face: 'primary', outline: 'primaryEdge', edge: 'primaryEdge' },
  success: { face: 'successBackground', outline: 'success', edge: 'success' },
  warning: { face: 'warningBackground', outline: 'warning', edge: 'warning' },
  danger: { face: 'dangerBackground', outline: 'danger', edge: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type RaisedTone = keyof typeof TONES;

export interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  tone?: RaisedTone;
  /** Holds the face down on its edge, as for a tile that is already paired. */
  isFlat?: boolean;
  /** Defaults to `disabled`. Pass false to keep a locked control at full strength. */
  isDimmed?: boolean;
  edgeHeight?: number;
  borderRadius?: number;
  /** Outer layout: flex, width, margin. */
  style?: StyleProp<ViewStyle>;
  /** Inner layout: padding, direction, alignment. */
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** An outlined face above a colored edge. Pressing moves the face down onto the edge. */
export function RaisedPressable({
  tone = 'surface',
  isFlat = false,
  disabled,
  isDimmed = Boolean(disabled),
  edgeHeight = edgeHeights.row,
  borderRadius = radius.control,
  style,
  faceStyle,
  onPress,
  children,
  ...pressableProps
}: RaisedPressableProps) {
  const { colors } = useTheme();
  const { face, outline, edge } = TONES[tone];
  const hasEdge = edgeHeight > 0 && !isFlat;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      needsOffscreenAlphaCompositing={isDimmed}
      onPress={(event) => {
        triggerHaptic('selection');
        onPress?.(event);
      }}
      style={[{ paddingBottom: edgeHeight, borderRadius }, isDimmed && styles.dimmed, style]}
    >
      {({ pressed }) => (
        <>
          {hasEdge && (
            <View
              style={[
                styles.edge,
                { top: edgeHeight, borderRadius, backgroundColor: colors[edge] },
              ]}
            />
          )}
          <View
            style={[
              styles.face,
              { borderRadius, backgroundColor: colors[face], borderColor: colors[outline] },
              faceStyle,
              (pressed || isFlat) && { transform: [{ translateY: edgeHeight }] },
              pressed && !hasEdge && styles.pressedWithoutEdge,
            ]}
          >
            {tone === 'primary' ? <OnPrimaryTheme>{children}</OnPrimaryTheme> : children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', start: 0, end: 0, bottom: 0 },
  face: { flexGrow: 1, borderWidth: OUTLINE_WIDTH },
  pressedWithoutEdge: { opacity: 0.6 },
  dimmed: { opacity: DISABLED_OPACITY },
});
