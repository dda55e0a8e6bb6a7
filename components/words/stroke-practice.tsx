import { HanziWriter, useHanziWriter } from '@jamsch/react-native-hanzi-writer';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { DirectionView } from '@/components/ui/direction-view';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsShort } from '@/hooks/use-is-short';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';
import { triggerHaptic } from '@/services/haptics';

import { PracticeGrid } from './practice-grid';
import { StrokeSteps } from './stroke-steps';

/** HanziWriter draws at this fixed size. */
export const CANVAS_SIZE = 300;

interface StrokePracticeProps {
  character: string;
  strokes: Schemas['CharacterStrokes'];
}

/** Animates the strokes of a character, then checks each stroke that the learner traces. */
export function StrokePractice({ character, strokes }: StrokePracticeProps) {
  const { t } = useTranslation('words');
  const { colors } = useTheme();
  // The canvas has a fixed size and its sheet cannot scroll, so the rest must make room.
  const isShort = useIsShort();
  const writer = useHanziWriter({ character, loader: () => strokes });
  const quiz = writer.quiz.useStore((state) => state);
  const [isTraced, setIsTraced] = useState(false);
  const isReady = writer.characterClass !== null;
  const strokeCount = strokes.strokes.length;

  function playAnimation() {
    writer.quiz.stop();
    writer.animator.animateCharacter({ strokeDuration: 450, delayBetweenStrokes: 200 });
  }
  const playOnce = useEffectEvent(playAnimation);
  useEffect(() => {
    if (isReady) playOnce();
  }, [isReady]);

  function startTracing() {
    setIsTraced(false);
    writer.quiz.start({
      showHintAfterMisses: 1,
      onMistake: () => triggerHaptic('warning'),
      onComplete: () => {
        triggerHaptic('success');
        setIsTraced(true);
      },
    });
  }

  function describeProgress() {
    if (!quiz.active)
      return isTraced ? t('strokes.done') : t('strokes.count', { count: strokeCount });
    const values = { number: quiz.index + 1, total: strokeCount };
    return t(quiz.mistakes[quiz.index] ? 'strokes.retry' : 'strokes.draw', values);
  }

  const progress = describeProgress();
  useAnnouncement(progress);

  const watchProps = {
    icon: 'play',
    label: t('strokes.play'),
    disabled: !isReady,
    onPress: () => {
      setIsTraced(false);
      playAnimation();
    },
  } as const;
  const traceProps = {
    label: t(quiz.active ? 'strokes.restart' : 'strokes.trace'),
    disabled: !isReady,
    onPress: startTracing,
  };
  const inkColor = isTraced ? colors.success : colors.text;
  return (
    <>
      <DirectionView direction="ltr" testID="stroke-canvas" style={styles.canvas}>
        <PracticeGrid size={CANVAS_SIZE} />
        <HanziWriter
          writer={writer}
          userStrokeProps={{
            stroke: colors.primary,
            strokeWidth: 12,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          }}
        >
          <HanziWriter.Svg>
            <HanziWriter.Outline color={colors.divider} />
            <HanziWriter.Character color={inkColor} />
            <HanziWriter.QuizStrokes color={colors.text} />
            <HanziWriter.QuizMistakeHighlighter color={colors.primary} />
          </HanziWriter.Svg>
        </HanziWriter>
      </DirectionView>
      {!isShort && <StrokeSteps outlines={strokes.strokes} />}
      <Text
        variant="bodyStrong"
        align="center"
        color={isTraced ? 'success' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {progress}
      </Text>
      {isShort ? (
        <View style={styles.compactActions}>
          <IconButton variant="raised" {...watchProps} />
          <Button size="small" style={styles.fill} {...traceProps} />
        </View>
      ) : (
        <ButtonRow>
          <Button variant="secondary" {...watchProps} />
          <Button icon={quiz.active ? 'refresh' : 'pencil'} {...traceProps} />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { width: CANVAS_SIZE, height: CANVAS_SIZE, alignSelf: 'center' },
  compactActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
