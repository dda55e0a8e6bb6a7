import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { edgeHeights } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';
import { buildAskWhyQuestion, type Mistake } from '@/utils/ask-why';
import { FULL_SCORE, isObjectiveType } from '@/utils/objective-scoring';

interface AskWhyButtonProps {
  mistake: Mistake;
  /** Centers the button beside the runner's Next. */
  isStepAction?: boolean;
}

/** Opens a chat whose first question describes the mistake. */
export function AskWhyButton({ mistake, isStepAction }: AskWhyButtonProps) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="small"
      icon="chatbubble-ellipses-outline"
      label={t('askWhy.action')}
      onPress={() => navigation.navigate('AskWhy', { question: buildAskWhyQuestion(t, mistake) })}
      style={isStepAction ? styles.stepAction : styles.inline}
    />
  );
}

interface AskWhyAboutAnswerProps {
  exercise: Schemas['Exercise'];
  response: Schemas['AnswerResponse'];
  score: number;
}

/** Renders only for an objective answer that lost points and whose key the app has. */
export function AskWhyAboutAnswer({ exercise, response, score }: AskWhyAboutAnswerProps) {
  if (score === FULL_SCORE || !isObjectiveType(exercise.type) || exercise.isKeyWithheld)
    return null;
  return <AskWhyButton mistake={{ exercise, response }} />;
}

const styles = StyleSheet.create({
  inline: { alignSelf: 'flex-start' },
  stepAction: { minHeight: 54, marginBottom: edgeHeights.button },
});
