import { FreeSpeechView } from './free-speech-view';
import { ReadAloudView, SkipWithoutMicrophone } from './read-aloud-view';

import type { ExerciseViewProps } from '@/components/exercises/types';

export function SpeakingView(props: ExerciseViewProps) {
  if (props.exercise.speakingMode !== 'free') return <ReadAloudView {...props} />;
  return <FreeSpeechView {...props} deniedContent={<SkipWithoutMicrophone />} />;
}
