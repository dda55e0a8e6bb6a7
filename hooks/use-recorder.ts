import { useEffect, useRef, useState } from 'react';

import { usePermission } from './use-permission';
import { useScreenLeave } from './use-screen-leave';

import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '@/constants/recording';
import { useDevice } from '@/contexts/device-context';
import { acquireAudioFocus } from '@/services/audio-focus';
import type { Recording, RecordingSession } from '@/services/device/types';
import { triggerHaptic } from '@/services/haptics';

export const LEVEL_HISTORY_LENGTH = 20;

export type RecorderProblem = 'tooShort' | 'failed';

export type RecorderState =
  | { status: 'idle'; problem?: RecorderProblem }
  | { status: 'recording'; durationMs: number; levels: number[] }
  /** The audio so far is held until the user keeps it or records again. */
  | { status: 'interrupted'; recording: Recording };

interface RecorderOptions {
  onRecorded(recording: Recording): void;
  maxDurationMs?: number;
}

/** Records between 1 s and `maxDurationMs`, asking for the microphone on first use. */
export function useRecorder({ onRecorded, maxDurationMs = MAX_RECORDING_MS }: RecorderOptions) {
  const { recorder } = useDevice();
  const permission = usePermission('microphone');
  const [state, setState] = useState<RecorderState>({ status: 'idle' });
  // A promise, so that a stop can arrive while the microphone is still opening.
  const sessionRef = useRef<Promise<RecordingSession>>(null);
  const onRecordedRef = useRef(onRecorded);
  useEffect(() => {
    onRecordedRef.current = onRecorded;
  });

  function reportProblem(problem: RecorderProblem) {
    triggerHaptic('warning');
    setState({ status: 'idle', problem });
  }

  function deliverRecording(recording: Recording) {
    setState({ status: 'idle' });
    onRecordedRef.current(recording);
  }

  async function endSession(reason: 'stopped' | 'interrupted' | 'cancelled') {
    const pendingSession = sessionRef.current;
    if (!pendingSession) return;
    sessionRef.current = null;

    let recording: Recording | null;
    try {
      const session = await pendingSession;
      if (reason === 'cancelled') {
        setState({ status: 'idle' });
        return await session.cancel();
      }
      recording = await session.stop();
    } catch {
      return reportProblem('failed');
    }
    if (!recording || recording.durationMs < MIN_RECORDING_MS) {
      reportProblem(reason === 'stopped' ? 'tooShort' : 'failed');
    } else if (reason === 'interrupted') {
      setState({ status: 'interrupted', recording });
    } else {
      deliverRecording(recording);
    }
  }

  function startSession() {
    if (sessionRef.current) return;
    const interruptSession = () => {
      if (sessionRef.current === session) void endSession('interrupted');
    };
    acquireAudioFocus(interruptSession);
    triggerHaptic('light');
    setState({ status: 'recording', durationMs: 0, levels: [] });

    let levels: number[] = [];
    const session = recorder.start({
      maxDurationMs,
      onInterruption: interruptSession,
      onProgress({ level, durationMs }) {
        if (sessionRef.current !== session) return;
        levels = [...levels, level].slice(-LEVEL_HISTORY_LENGTH);
        setState({ status: 'recording', durationMs, levels });
        if (durationMs >= maxDurationMs) void endSession('stopped');
      },
    });
    sessionRef.current = session;
    session.catch(interruptSession);
  }

  async function start() {
    if (permission.status === 'granted' || (await permission.request()) === 'granted') {
      startSession();
    }
  }

  useScreenLeave(() => void endSession('interrupted'));

  return {
    state,
    permission,
    start,
    stop: () => endSession('stopped'),
    cancel: () => endSession('cancelled'),
    keepInterrupted() {
      if (state.status === 'interrupted') deliverRecording(state.recording);
    },
  };
}
