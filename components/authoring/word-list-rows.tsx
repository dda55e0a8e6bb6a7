import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

interface ListedWordRowProps {
  word: Schemas['ListedWord'];
  isSelected: boolean;
  onToggle: () => void;
}

export function ListedWordRow({ word, isSelected, onToggle }: ListedWordRowProps) {
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <RaisedPressable
      role="checkbox"
      aria-checked={isSelected}
      tone={isSelected ? 'surface' : 'panel'}
      isFlat={!isSelected}
      onPress={onToggle}
      faceStyle={styles.face}
    >
      <Text variant="heading" color={color} style={styles.word}>
        {word.text}
      </Text>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {word.pinyin}
        </Text>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {word.meaning}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'link' : 'textSecondary'}
        size={26}
      />
    </RaisedPressable>
  );
}

export function ProblemRow({ problem }: { problem: Schemas['WordListProblem'] }) {
  const { t } = useTranslation('authoring');
  const isKept = problem.cause === 'pinyin_mismatch' || problem.cause === 'meaning_too_long';
  return (
    <Row
      title={problem.excerpt}
      subtitle={t(`causes.${problem.cause}`)}
      trailing={
        <Badge
          tone={isKept ? 'warning' : 'danger'}
          label={t('preview.row', { number: problem.rowNumber })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  word: { minWidth: 76, maxWidth: '45%' },
  texts: { flex: 1 },
});
