import { useRef, useState } from 'react';

import { resolveApiUrl, type Schemas } from '@/services/api/client';

import type { useExerciseAnswers } from './use-insights';
import { usePlayback } from './use-playback';
import { useScreenLeave } from './use-screen-leave';

export function listRecordingUrls({ answer }: Schemas['StudentAnswer']): string[] {
  const urls = [answer.audioUrl, ...(answer.response.turns ?? []).map((turn) => turn.audioUrl)];
  return urls.filter((url) => url !== undefined).map(resolveApiUrl);
}

/** Plays each student's recordings in list order, through every page. */
export function useRecordingSequence(
  query: ReturnType<typeof useExerciseAnswers>,
  onAdvance: (index: number) => void,
) {
  const { play, stop } = usePlayback();
  const [current, setCurrent] = useState<Schemas['StudentAnswer']>();
  // While the next page loads there is no playback to stop.
  const isStopped = useRef(false);

  async function playFromStart() {
    isStopped.current = false;
    let { data: answers = [], hasNextPage } = query;
    for (let index = 0; index < answers.length || hasNextPage; index++) {
      if (index === answers.length)
        ({ data: answers = [], hasNextPage } = await query.fetchNextPage());
      const studentAnswer = answers[index];
      if (!studentAnswer || isStopped.current) return;
      for (const uri of listRecordingUrls(studentAnswer)) {
        setCurrent(studentAnswer);
        onAdvance(index);
        if (!(await play({ uri }))) return;
      }
    }
  }

  function stopSequence() {
    isStopped.current = true;
    stop();
  }
  useScreenLeave(stopSequence);

  return {
    current,
    start: () => void playFromStart().finally(() => setCurrent(undefined)),
    stop: stopSequence,
  };
}
