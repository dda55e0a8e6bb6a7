import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { palettes } from '@/constants/theme';

const { ink, paper, gridLine } = palettes.light;
const TILES = [
  { character: '同', rotate: '-5deg' },
  { character: '桌', rotate: '5deg' },
];

/** The app's name on two squares of character practice paper. */
export function LogoTiles({ size = 92 }: { size?: number }) {
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.row}>
      {TILES.map(({ character, rotate }) => (
        <View
          key={character}
          style={[styles.tile, { width: size, height: size, transform: [{ rotate }] }]}
        >
          <Svg width={size} height={size * 1.06} viewBox="0 0 100 106" style={styles.paper}>
            <Rect y={6} width={100} height={100} rx={16} fill={ink} />
            <Rect
              x={1}
              y={1}
              width={98}
              height={98}
              rx={15}
              fill={paper}
              stroke={ink}
              strokeWidth={2}
            />
            <Path d="M50 4v92M4 50h92" stroke={gridLine} strokeWidth={1.2} strokeDasharray="5 4" />
          </Svg>
          <Text
            color="ink"
            allowFontScaling={false}
            style={{ fontSize: size * 0.68, lineHeight: size * 0.92 }}
          >
            {character}
          </Text>
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7 },
  tile: { alignItems: 'center' },
  paper: { position: 'absolute', top: 0 },
});
