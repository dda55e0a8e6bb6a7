import { OpenAnswerView } from './open-answer-view';
import { ReadAloudView } from './read-aloud-view';

import type { ExerciseViewProps } from '@/components/exercises/types';

export function SpeakingView(props: ExerciseViewProps) {
  const View = props.exercise.speakingMode === 'free' ? OpenAnswerView : ReadAloudView;
  return <View {...props} />;
}
