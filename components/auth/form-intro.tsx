import { StyleSheet, View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsShort } from '@/hooks/use-is-short';

interface FormIntroProps {
  pose: MascotPose;
  title: string;
  message: string;
}

export function FormIntro({ pose, title, message }: FormIntroProps) {
  const isShort = useIsShort();
  return (
    <View style={styles.intro}>
      <Mascot pose={pose} size={isShort ? 72 : 104} />
      <Text variant="prompt" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
});
