import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { describeProblem } from '@/components/speaking/speech-tip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import {
  DISABLED_OPACITY,
  getToneColors,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';
import { getSeverity, type SpeechProblem } from '@/utils/speech-problems';

/** Returns a function that opens a drill of one syllable, with the reading that it was scored against. */
export function useDrillSyllable() {
  const navigation = useNavigation();
  return ({ hanzi, pinyin }: Schemas['SyllableResult']) =>
    navigation.navigate('SayIt', { text: hanzi, words: [{ text: hanzi, pinyin: [pinyin] }] });
}

/** Says what was wrong with a syllable, and drills it when pressed. */
export function ProblemButton({ problem }: { problem: SpeechProblem }) {
  const { t } = useTranslation('speaking');
  const { t: translateAssistant } = useTranslation('assistant');
  const { colors } = useTheme();
  const drillSyllable = useDrillSyllable();
  const tone = getSeverity(problem.score) ?? 'warning';
  return (
    <Pressable
      role="button"
      accessibilityHint={translateAssistant('voice.drillHint')}
      onPress={() => drillSyllable(problem.syllable)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: getToneColors(colors, tone).background },
        pressed && styles.pressed,
      ]}
    >
      <Text variant="captionStrong" color={tone} style={styles.text}>
        {describeProblem(t, problem)}
      </Text>
      <Icon name="mic" size={18} color={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radius.badge,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  pressed: { opacity: DISABLED_OPACITY },
});
