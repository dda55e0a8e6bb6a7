import { useState } from 'react';
import { z } from 'zod';

import { api, unwrap, type Schemas } from '@/services/api/client';

import { useAiMutation } from './use-ai-mutation';
import { useDraft } from './use-draft';

export const MAX_STUDENT_TURNS = 10;
export const MAX_TURN_LENGTH = 500;
/** The setup of an exercise that the teacher has only begun to edit. */
export const EMPTY_SETUP = { studentRole: '', partnerRole: '', goal: '', openingLine: '' };

type Turn = Schemas['DialogueTurn'];

const annotationsSchema = z.record(
  z.string(),
  z.array(z.object({ text: z.string(), pinyin: z.array(z.string()).optional() })),
);

interface DialogueOptions {
  scenario: string;
  setup: Schemas['DialogueSetup'];
  /** Absent before the student's first turn. */
  savedTurns: Turn[] | undefined;
  onTurnsChange: (turns: Turn[]) => void;
  /** Saves the unsent text and the pinyin of the turns on the device under this name. */
  draftKey: string | undefined;
}

/** Runs a role-play. The student's turn is saved before the partner is asked, so a failure loses nothing. */
export function useDialogue(options: DialogueOptions) {
  const { scenario, setup, savedTurns, onTurnsChange, draftKey } = options;
  const [input = '', setInput, discardInput] = useDraft(
    draftKey && `${draftKey}/input`,
    z.string(),
  );
  const [annotations, setAnnotations, discardAnnotations] = useDraft(
    draftKey && `${draftKey}/annotations`,
    annotationsSchema,
  );
  const [isClosed, setIsClosed] = useState(false);
  const reply = useAiMutation((turns: Turn[], request) =>
    unwrap(
      api.POST('/ai/dialogue/turn', { body: { scenario, dialogue: setup, turns }, ...request }),
    ),
  );
  const hint = useAiMutation((turns: Turn[], request) =>
    unwrap(
      api.POST('/ai/dialogue/hint', { body: { scenario, dialogue: setup, turns }, ...request }),
    ),
  );

  const turns: Turn[] = savedTurns ?? [{ role: 'ai', text: setup.openingLine }];
  const studentTurnCount = turns.filter(({ role }) => role === 'user').length;
  const hasTurnsLeft = studentTurnCount < MAX_STUDENT_TURNS;
  const isAwaitingReply = turns.at(-1)?.role === 'user';

  function requestReply(history: Turn[]) {
    reply.mutate(history, {
      onSuccess: (partnerTurn) => {
        onTurnsChange([...history, { role: 'ai', text: partnerTurn.text }]);
        setAnnotations({ ...annotations, ...partnerTurn.annotations });
        setIsClosed(partnerTurn.isFinished);
      },
    });
  }

  function sendTurn(turn: Omit<Turn, 'role'>) {
    const history: Turn[] = [...turns, { ...turn, role: 'user' }];
    hint.cancel();
    setInput(undefined);
    onTurnsChange(history);
    requestReply(history);
  }

  return {
    turns,
    annotations,
    studentTurnCount,
    hasTurnsLeft,
    isAwaitingReply,
    isEnded: isClosed || (!hasTurnsLeft && !isAwaitingReply),
    input,
    setInput,
    reply,
    hint,
    sendTurn,
    retryReply: () => requestReply(turns),
    requestHint: () => hint.mutate(turns),
    end() {
      reply.cancel();
      hint.cancel();
      setIsClosed(true);
    },
    resume: () => setIsClosed(false),
    discardDrafts() {
      discardInput();
      discardAnnotations();
    },
  };
}

export type Dialogue = ReturnType<typeof useDialogue>;
