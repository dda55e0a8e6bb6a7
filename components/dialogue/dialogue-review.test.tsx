import { screen } from '@testing-library/react-native';

import { DialogueReview } from './dialogue-review';

import type { ReviewedAnswer } from '@/components/exercises/types';
import { DIALOGUE } from '@/test/open-exercises';
import { renderWithProviders } from '@/test/render';
import { buildSpeechResult } from '@/test/speech-results';

it('tells the teacher which syllable of a spoken turn was wrong', async () => {
  const speech = buildSpeechResult();
  const { text } = speech;
  const answer: ReviewedAnswer = {
    state: 'scored',
    annotations: {},
    response: { turns: [{ role: 'user', text, audioUrl: '/files/turn.wav' }] },
    feedback: {
      overall: 90,
      sentences: [{ original: text, suggestion: text, reason: '', category: 'correct', speech }],
    },
  };

  await renderWithProviders(
    <DialogueReview exercise={DIALOGUE} answer={answer} audience="teacher" />,
    { profile: { role: 'teacher' } },
  );

  expect(screen.getByText('茶 fell like tone 4.')).toBeOnTheScreen();
});
