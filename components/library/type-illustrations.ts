import type { IllustrationName } from '@/components/ui/illustration';
import type { Schemas } from '@/services/api/client';

export const TYPE_ILLUSTRATIONS: Record<Schemas['ExerciseType'], IllustrationName> = {
  truefalse: 'balance-scale',
  choice: 'check-mark-button',
  match: 'puzzle-piece',
  order: 'brick',
  free: 'light-bulb',
  composition: 'memo',
  dialogue: 'speech-balloon',
  speaking: 'studio-microphone',
};
