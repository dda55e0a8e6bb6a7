import { differenceInDays } from 'date-fns/differenceInDays';
import { randomUUID } from 'expo-crypto';

import { homeworkKeys } from './query-keys';
import type { Attempt, QueuedWrite, SyncState, WriteRequest } from './sync-state';
import type { UserSync } from './user-sync';

import type { Schemas } from '@/services/api/client';

const ATTEMPT_RETENTION_DAYS = 30;

export interface AnswerDraft {
  response: Schemas['AnswerResponse'];
  /** A recording from `FileStore.writeRecording`. */
  audioUri?: string;
}

export interface AttemptTarget {
  submissionId: string;
  /** Set for homework, where the first write also starts the submission on the server. */
  assignmentId?: string;
  title: string;
  /** False if this device generated `submissionId`. */
  isOnServer: boolean;
}

type Write = QueuedWrite & { request: WriteRequest };

export function resolveSubmissionId(state: SyncState, submissionId: string): string {
  return state.aliases[submissionId] ?? submissionId;
}

export function findAttempt(state: SyncState, submissionId: string): Attempt | undefined {
  const serverId = resolveSubmissionId(state, submissionId);
  return state.attempts.find((attempt) => resolveSubmissionId(state, attempt.id) === serverId);
}

export function hasPendingWrites(state: SyncState, attempt: Attempt): boolean {
  return state.writes.some((write) => write.groupId === attempt.id);
}

/**
 * Returns the attempt at `assignmentId`. One that is fully sent counts only while the server has
 * no other submission, which it has after the teacher reopens the assignment.
 */
export function findAssignmentAttempt(
  state: SyncState,
  assignmentId: string,
  serverSubmissionId: string | undefined,
): Attempt | undefined {
  return state.attempts.find(
    (attempt) =>
      attempt.assignmentId === assignmentId &&
      (serverSubmissionId === undefined ||
        serverSubmissionId === resolveSubmissionId(state, attempt.id) ||
        hasPendingWrites(state, attempt)),
  );
}

/** Returns the text that the student typed or spoke in `response`. */
export function listUserTexts(response: Schemas['AnswerResponse']): string[] {
  const turns = (response.turns ?? []).filter((turn) => turn.role === 'user');
  return [response.text ?? '', turns.map((turn) => turn.text).join('\n')].filter(Boolean);
}

function enqueueForAttempt(
  sync: UserSync,
  target: AttemptTarget,
  writes: Write[],
  change: (attempt: Attempt) => Attempt,
): Promise<void> {
  const { submissionId: id, assignmentId, title } = target;
  const existing = sync.store.getState().attempts.find((attempt) => attempt.id === id);
  const startWrites: Write[] = [];
  if (!existing && !target.isOnServer && assignmentId) {
    startWrites.push({
      request: { method: 'POST', path: '/submissions', body: { id, assignmentId } },
      groupId: id,
      title,
      proposedId: id,
    });
  }
  const updatedAt = new Date().toISOString();
  const attempt = change({ id, assignmentId, answers: {}, ...existing, updatedAt });
  return sync.queue.enqueueAll([...startWrites, ...writes], (state) => ({
    ...state,
    attempts: [...state.attempts.filter((other) => other.id !== id), attempt],
  }));
}

/** The part of a write that uploads a recording from the file store under `id`. */
export function buildRecordingUpload(id: string, audioFileKey: string) {
  return { request: { method: 'PUT', path: '/files/{id}', params: { id } }, audioFileKey } as const;
}

/** Records an answer on the device and queues it, after its recording if it has one. */
export async function saveAnswer(
  sync: UserSync,
  target: AttemptTarget,
  answer: AnswerDraft & { exerciseId: string; score: number | null },
): Promise<void> {
  const { submissionId, title } = target;
  const { exerciseId, response, score } = answer;
  const group = { groupId: submissionId, title };
  const writes: Write[] = [];

  let audioFileId: string | undefined;
  if (answer.audioUri) {
    audioFileId = randomUUID();
    const audioFileKey = await sync.files.save(sync.userId, answer.audioUri);
    writes.push({ ...group, ...buildRecordingUpload(audioFileId, audioFileKey) });
  }
  writes.push({
    ...group,
    request: {
      method: 'PUT',
      path: '/answers/{id}',
      params: { id: randomUUID() },
      body: { submissionId, exerciseId, response, audioFileId },
    },
    userTexts: listUserTexts(response),
  });
  await enqueueForAttempt(sync, target, writes, (attempt) => ({
    ...attempt,
    answers: { ...attempt.answers, [exerciseId]: { response, score } },
  }));
}

/** Queues the submit. A second call for the same attempt does nothing. */
export async function submitAttempt(
  sync: UserSync,
  target: AttemptTarget,
  responses: Schemas['AnswerResponse'][],
): Promise<void> {
  const { submissionId: id, title } = target;
  if (findAttempt(sync.store.getState(), id)?.finishedAt) return;

  const finishedAt = new Date().toISOString();
  const write: Write = {
    request: {
      method: 'POST',
      path: '/submissions/{id}/submit',
      params: { id },
      body: { finishedAt },
    },
    groupId: id,
    title,
    userTexts: responses.flatMap(listUserTexts),
    replyKey: homeworkKeys.submission(id),
    invalidates: [homeworkKeys.submission(id), homeworkKeys.all],
  };
  await enqueueForAttempt(sync, target, [write], (attempt) => ({ ...attempt, finishedAt }));
}

/** Returns the fully sent attempts that are old, or that `items` show as handed in or replaced. */
export function listSettledAttempts(
  state: SyncState,
  items: Schemas['HomeworkItem'][],
  now: Date,
): Attempt[] {
  function isSuperseded(attempt: Attempt): boolean {
    const item = items.find(({ assignment }) => assignment.id === attempt.assignmentId);
    if (!item?.submission) return false;
    const isReplaced = item.submission.id !== resolveSubmissionId(state, attempt.id);
    return isReplaced || item.submission.state !== 'in_progress';
  }
  return state.attempts.filter(
    (attempt) =>
      !hasPendingWrites(state, attempt) &&
      (isSuperseded(attempt) || differenceInDays(now, attempt.updatedAt) >= ATTEMPT_RETENTION_DAYS),
  );
}

export async function removeAttempts(sync: UserSync, attempts: Attempt[]): Promise<void> {
  if (attempts.length === 0) return;
  await sync.store.update((state) => ({
    ...state,
    attempts: state.attempts.filter((attempt) => !attempts.includes(attempt)),
  }));
}
