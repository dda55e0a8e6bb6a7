import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinyinToggle } from '@/components/chinese/pinyin-toggle';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface RunnerHeaderProps {
  /** The number of the exercise on screen, from 1. */
  position: number;
  answeredCount: number;
  exerciseCount: number;
  showsPinyinToggle: boolean;
  onExit(): void;
}

export function RunnerHeader(props: RunnerHeaderProps) {
  const { position, answeredCount, exerciseCount } = props;
  const { t } = useTranslation('exercise');
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('leave')} onPress={props.onExit} />
      <View style={styles.progress}>
        <ProgressBar
          value={answeredCount / Math.max(exerciseCount, 1)}
          label={t('progress', { answered: answeredCount, total: exerciseCount })}
        />
      </View>
      <Text variant="bodyStrong">{`${position}/${exerciseCount}`}</Text>
      {props.showsPinyinToggle && <PinyinToggle />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
});
