import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';

import { Mascot, type MascotPose } from './mascot';
import { Text } from './text';

interface ScreenIntroProps {
  pose: MascotPose;
  title: string;
  message: string;
}

/** The mascot with a heading and a sentence, above a form or a list of facts. */
export function ScreenIntro({ pose, title, message }: ScreenIntroProps) {
  const isShort = useIsShort();
  return (
    <View style={styles.intro}>
      <Mascot pose={pose} size={isShort ? 72 : 104} />
      <Text role="heading" variant="prompt" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
});
