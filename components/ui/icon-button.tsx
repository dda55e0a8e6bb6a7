import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { RaisedPressable, type RaisedPressableProps } from './raised-pressable';

const VARIANTS = {
  plain: { tone: 'surface', edgeHeight: 0 },
  panel: { tone: 'panel', edgeHeight: 0 },
  primary: { tone: 'primary', edgeHeight: 0 },
  raised: { tone: 'surface', edgeHeight: 4 },
} as const;

export interface IconButtonProps extends Omit<RaisedPressableProps, 'tone' | 'children'> {
  icon?: IconName;
  /** Drawn in place of `icon`. */
  children?: ReactNode;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** The visible diameter. The touch target is never under 44 points. */
  size?: number;
}

export function IconButton({
  icon,
  children,
  label,
  variant = 'plain',
  color,
  size = MIN_TOUCH_SIZE,
  style,
  ...pressableProps
}: IconButtonProps) {
  return (
    <RaisedPressable
      aria-label={label}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      {...VARIANTS[variant]}
      {...pressableProps}
      borderRadius={radius.pill}
      style={[{ width: size }, style]}
      faceStyle={[styles.face, { height: size }]}
    >
      {icon ? <Icon name={icon} size={size / 2} color={color} /> : children}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 0, alignItems: 'center', justifyContent: 'center' },
});
