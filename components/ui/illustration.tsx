import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { illustrations } from '@/assets/illustrations';
import { getToneColors, type Tone } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';

export type IllustrationName = keyof typeof illustrations;

/** A newer server can name a picture that this build does not have. */
export function isIllustrationName(name: string): name is IllustrationName {
  return Object.hasOwn(illustrations, name);
}

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 28 }: IllustrationProps) {
  const xml = `<svg viewBox="0 0 32 32">${illustrations[name]}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}

/** Leads a row. Under very large text it leaves the whole line to the text. */
export function IllustrationTile({
  name,
  size = 48,
  tone = 'neutral',
}: IllustrationProps & { tone?: Tone }) {
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  if (useIsVeryNarrow()) return null;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Illustration name={name} size={size * 0.62} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
