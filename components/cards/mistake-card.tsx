import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AskWhyButton } from '@/components/assistant/ask-why-button';
import { ListenButton } from '@/components/audio/listen-button';
import { AnnotatedText } from '@/components/chinese/annotated-text';
import { ExercisePrompt } from '@/components/exercises/exercise-prompt';
import { EXERCISE_TYPES } from '@/components/exercises/exercise-types';
import { CorrectedText } from '@/components/feedback/corrected-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useConfirm } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { FieldButton } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useRemoveCard } from '@/hooks/use-review-cards';
import type { Schemas } from '@/services/api/client';

interface MistakeProps {
  card: Schemas['ReviewCard'];
}

function ExerciseMistake({ card: { exercise, mistake } }: MistakeProps) {
  const Review = EXERCISE_TYPES[exercise.type]?.Review;
  const answer = { response: mistake, state: 'scored', autoScore: 0, annotations: {} } as const;
  return (
    <>
      <ExercisePrompt exercise={exercise} isCompact isRevealed allowLookup />
      {Review && <Review exercise={exercise} answer={answer} audience="student" />}
      {!!exercise.explanation && <Text color="textSecondary">{exercise.explanation}</Text>}
      <AskWhyButton mistake={{ exercise, response: mistake }} />
    </>
  );
}

function SentenceMistake({ card: { exercise, mistake } }: MistakeProps) {
  const getOption = (index = 0) => exercise.options?.[index] ?? '';
  const sentence = {
    original: getOption(mistake.optionIndex),
    suggestion: getOption(exercise.answer?.optionIndex),
  };
  return (
    <>
      <CorrectedText {...sentence} />
      <Text color="textSecondary">{exercise.explanation}</Text>
      <AskWhyButton mistake={sentence} />
    </>
  );
}

function SyllableMistake({ card: { exercise } }: MistakeProps) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const text = exercise.referenceText ?? '';
  const words = exercise.annotations[text];
  return (
    <View style={[styles.line, styles.wrapping]}>
      <AnnotatedText text={text} words={words} size={34} showPinyin style={styles.growing} />
      <ListenButton text={text} />
      <Button
        variant="secondary"
        size="small"
        icon="mic"
        label={t('notebook.sayIt')}
        onPress={() => navigation.navigate('SayIt', { text, words })}
      />
    </View>
  );
}

const BODIES = { exercise: ExerciseMistake, sentence: SentenceMistake, syllable: SyllableMistake };

export function MistakeCard({ card }: MistakeProps) {
  const { t } = useTranslation(['cards', 'common']);
  const { formatDate } = useFormatters();
  const confirm = useConfirm();
  const removeCard = useRemoveCard();
  if (card.kind === 'word') return null;
  const Body = BODIES[card.kind];

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('notebook.removeTitle'),
      message: t('notebook.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeCard.mutate(card.exercise.id);
  }

  return (
    <Card>
      <View style={[styles.line, styles.heading]}>
        <Text variant="label" color="textSecondary" style={styles.fill}>
          {formatDate(card.createdAt)}
        </Text>
        <FieldButton
          icon="trash-outline"
          label={t('common:actions.remove')}
          onPress={() => void confirmRemoval()}
        />
      </View>
      <Body key={card.exercise.id} card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  growing: { flexGrow: 1 },
  fill: { flex: 1 },
});
