import { create } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

/** Draws only the dark modules; the parent supplies a white background and margin. */
export function QrCode({ value, size }: { value: string; size: number }) {
  const { colors } = useTheme();
  const { modules } = useMemo(() => create(value), [value]);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squares.join('')} fill={colors.ink} />
    </Svg>
  );
}
