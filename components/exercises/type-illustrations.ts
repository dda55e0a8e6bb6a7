import type { IllustrationName } from '@/components/ui/illustration';
import type { Schemas } from '@/services/api/client';

export const TYPE_ILLUSTRATIONS: Record<Schemas['ExerciseType'], IllustrationName> = {
  truefalse: 'balance-scale',
  choice: 'open-book',
  match: 'puzzle-piece',
  order: 'brick',
  free: 'pencil',
  composition: 'memo',
  dialogue: 'speech-balloon',
  speaking: 'studio-microphone',
};

export function getExerciseIllustration(
  type: Schemas['ExerciseType'],
  skill?: Schemas['Skill'],
): IllustrationName {
  return skill === 'listen' ? 'headphone' : TYPE_ILLUSTRATIONS[type];
}
