import type { ComponentProps } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palettes } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';

export type MascotPose = 'idle' | 'cheer' | 'think' | 'sad' | 'listen';

const { ink, paper, primary, accentPink, accentYellow, dangerFill, warningFill } = palettes.light;

const HEAD = 'M60 17c27 0 43 19 43 41c0 20-17 32-43 32s-43-12-43-32c0-22 16-41 43-41z';
const BOOK = 'M24 88q20-5 36 3q16-8 36-3v24q-20-5-36 3q-16-8-36-3z';

function Stroke({ d, color = ink, width = 2.6 }: { d: string; color?: string; width?: number }) {
  return <Path d={d} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

function OpenEyes({ dx = 0, dy = 0 }: { dx?: number; dy?: number }) {
  return [43, 77].map((x) => (
    <G key={x}>
      <Circle cx={x + dx} cy={55 + dy} r={5} fill={paper} />
      <Circle cx={x + dx * 1.6} cy={55 + dy * 1.6} r={2.8} fill={ink} />
    </G>
  ));
}

const EXPRESSIONS = {
  idle: (
    <>
      <OpenEyes />
      <Stroke d="M53 72q3.5 4.5 7 0q3.5 4.5 7 0" />
    </>
  ),
  cheer: (
    <>
      <Stroke d="M38 57q5-7 10 0M72 57q5-7 10 0" color={paper} width={3} />
      <Path d="M52 71h16q-1 10-8 10t-8-10z" fill={dangerFill} stroke={ink} strokeWidth={2.6} />
      <Stroke d="M110 14v10M105 19h10M8 34v8M4 38h8" color={warningFill} width={3.5} />
    </>
  ),
  think: (
    <>
      <OpenEyes dx={1} dy={-1.2} />
      <Stroke d="M56 75l9-1.5" />
      <Circle cx={106} cy={40} r={2.5} fill={primary} />
      <Circle cx={112} cy={30} r={4} fill={primary} />
    </>
  ),
  sad: (
    <>
      <OpenEyes dy={1.2} />
      <Stroke d="M54 77q6-5 12 0" />
      <Path d="M92 34q5 7 0 10q-5-3 0-10z" fill={primary} />
    </>
  ),
  listen: (
    <>
      <Stroke d="M38 54q5 5 10 0M72 54q5 5 10 0" color={paper} width={3} />
      <Stroke d="M54 73q6 5 12 0" />
      <Stroke d="M108 44q5 8 0 16M113 39q9 13 0 26" color={primary} width={3} />
    </>
  ),
};

const EARS_AND_PAWS = {
  ears: [28, 92].map((x) => <Circle key={x} cx={x} cy={25} r={14} fill={ink} />),
  paws: [23, 97].map((x) => <Ellipse key={x} cx={x} cy={100} rx={10} ry={8.5} fill={ink} />),
};

export function Mascot({ pose = 'idle', size = 120 }: { pose?: MascotPose; size?: number }) {
  const { scheme, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        {scheme === 'dark' && (
          // A rim keeps the black ears and paws visible on a dark page.
          <G stroke={colors.outline} strokeWidth={4} strokeLinejoin="round">
            {EARS_AND_PAWS.ears}
            {EARS_AND_PAWS.paws}
            <Path d={HEAD + BOOK} strokeWidth={7.5} />
          </G>
        )}
        <G strokeLinejoin="round">
          {EARS_AND_PAWS.ears}
          <Path d={HEAD} fill={paper} stroke={ink} strokeWidth={3.5} />
          <Ellipse cx={41} cy={56} rx={10.5} ry={13.5} transform="rotate(28 41 56)" fill={ink} />
          <Ellipse cx={79} cy={56} rx={10.5} ry={13.5} transform="rotate(-28 79 56)" fill={ink} />
          <Ellipse cx={29} cy={72} rx={5.5} ry={3.5} fill={accentPink} />
          <Ellipse cx={91} cy={72} rx={5.5} ry={3.5} fill={accentPink} />
          <Path d="M55 64.5q5-2.5 10 0q-1 5-5 5t-5-5z" fill={ink} />
          <Path d={`${BOOK}M60 91v24`} fill={accentYellow} stroke={ink} strokeWidth={3.5} />
          {EARS_AND_PAWS.paws}
          {EXPRESSIONS[pose]}
        </G>
      </Svg>
    </View>
  );
}

/** The mascot beside a text. Under very large text it leaves the whole line to the text. */
export function SideMascot(props: ComponentProps<typeof Mascot>) {
  return useIsVeryNarrow() ? null : <Mascot {...props} />;
}
