import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Schemas } from '@/services/api/client';
import { buildAskWhyQuestion, type Mistake } from '@/utils/ask-why';
import { FULL_SCORE, isObjectiveType } from '@/utils/objective-scoring';

/** Opens a chat whose first question describes the mistake. */
export function AskWhyButton({ mistake }: { mistake: Mistake }) {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="small"
      icon="chatbubble-ellipses-outline"
      label={t('askWhy.action')}
      onPress={() => navigation.navigate('AskWhy', { question: buildAskWhyQuestion(t, mistake) })}
      style={styles.button}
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
  button: { alignSelf: 'flex-start' },
});
