import { act, waitFor } from '@testing-library/react-native';

import { FREE } from '@/test/open-exercises';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/runner-actions';

function buildStudentAnswer(id: string) {
  const answer = { id, response: {}, audioUrl: `/media/${id}.wav`, annotations: {} };
  return { studentName: id, answer };
}

it('plays each recording from the server in sequence', async () => {
  const { device } = await renderApp({
    path: 'questions/lesson/free',
    profile: { role: 'teacher' },
    routes: {
      'GET /assignments/lesson/insights': { items: [{ exercise: FREE, answerCount: 2 }] },
      'GET /assignments/lesson/exercises/free/answers': {
        items: ['diego', 'hana'].map(buildStudentAnswer),
      },
    },
  });
  const { mock } = device.audioPlayer.play;

  await pressButton('Play all recordings');
  await act(async () => mock.results[0]?.value.stop());

  await waitFor(() =>
    expect(mock.calls.map(([uri]) => uri)).toEqual([
      'http://api.test/media/diego.wav',
      'http://api.test/media/hana.wav',
    ]),
  );
});
