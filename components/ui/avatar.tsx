import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getInitials } from '@/utils/text';

import { Text } from './text';

const BACKGROUNDS = ['accentYellow', 'accentBlue', 'accentPink', 'accentGreen'] as const;

function selectBackground(name: string) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BACKGROUNDS[checksum % BACKGROUNDS.length] ?? BACKGROUNDS[0];
}

/** Decorative: the name is always written beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size },
        { backgroundColor: colors[selectBackground(name)], borderColor: colors.outline },
      ]}
    >
      <Text
        variant="button"
        color="ink"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: OUTLINE_WIDTH,
  },
});
