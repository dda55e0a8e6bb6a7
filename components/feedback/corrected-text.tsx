import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '@/components/ui/direction-view';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getToneColors, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { diffTexts, type DiffSegment } from '@/utils/text-diff';

interface SegmentLineProps {
  segments: DiffSegment[];
  tone: 'danger' | 'success';
  accessibilityLabel: string;
}

function SegmentLine({ segments, tone, accessibilityLabel }: SegmentLineProps) {
  const { colors } = useTheme();
  const highlight = { backgroundColor: getToneColors(colors, tone).background };
  return (
    <Text selectable accessibilityLabel={accessibilityLabel} style={[styles.text, styles.line]}>
      {segments.map(({ text, isChanged }, index) =>
        isChanged ? (
          <Text
            key={index}
            color={tone}
            style={[styles.text, highlight, tone === 'success' && styles.inserted]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** A learner's own text, at the size of a correction. */
export function LearnerText({ text }: { text: string }) {
  return (
    <DirectionView direction="ltr">
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </DirectionView>
  );
}

/** Shows `original` above `suggestion`, with the characters that differ tinted. */
export function CorrectedText({ original, suggestion }: { original: string; suggestion: string }) {
  const { t } = useTranslation('marking');
  const diff = useMemo(() => diffTexts(original, suggestion), [original, suggestion]);
  if (original === suggestion) return <LearnerText text={original} />;
  return (
    <DirectionView direction="ltr" style={styles.lines}>
      <SegmentLine
        segments={diff.original}
        tone="danger"
        accessibilityLabel={t('feedback.original', { text: original })}
      />
      <View style={styles.suggestion}>
        <View style={styles.arrow}>
          <Icon name="return-down-forward" size={20} color="success" />
        </View>
        <SegmentLine
          segments={diff.suggestion}
          tone="success"
          accessibilityLabel={t('feedback.suggestion', { text: suggestion })}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  text: { fontSize: 20, lineHeight: 30 },
  line: { flexShrink: 1 },
  inserted: { textDecorationLine: 'underline' },
  suggestion: { flexDirection: 'row', gap: 6 },
  arrow: { paddingTop: 5 },
});
