import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_NAME = /^(chevron|arrow)-(back|forward)|^(send|log-out)/;

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors, isRtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && DIRECTIONAL_NAME.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
