import { useState } from 'react';

import type { Schemas } from '@/services/api/client';

import type { useExerciseAnswers } from './use-insights';
import { usePlayback } from './use-playback';

export function listRecordingUrls({ answer }: Schemas['StudentAnswer']): string[] {
  const urls = [answer.audioUrl, ...(answer.response.turns ?? []).map((turn) => turn.audioUrl)];
  return urls.filter((url) => url !== undefined);
}

/** Plays each student's recordings in list order, through every page. */
export function useRecordingSequence(
  query: ReturnType<typeof useExerciseAnswers>,
  onAdvance: (index: number) => void,
) {
  const { play, stop } = usePlayback();
  const [current, setCurrent] = useState<Schemas['StudentAnswer']>();

  async function playFromStart() {
    let { data: answers = [], hasNextPage } = query;
    for (let index = 0; index < answers.length || hasNextPage; index++) {
      if (index === answers.length)
        ({ data: answers = [], hasNextPage } = await query.fetchNextPage());
      const studentAnswer = answers[index];
      if (!studentAnswer) return;
      for (const uri of listRecordingUrls(studentAnswer)) {
        setCurrent(studentAnswer);
        onAdvance(index);
        if (!(await play({ uri }))) return;
      }
    }
  }

  return { current, start: () => void playFromStart().finally(() => setCurrent(undefined)), stop };
}
