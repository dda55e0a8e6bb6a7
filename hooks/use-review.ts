import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect } from 'react';
import { z } from 'zod';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { buildRecordingUpload } from '@/services/sync/attempts';
import { buildSubmissionQuery } from '@/services/sync/homework-queries';
import { homeworkKeys } from '@/services/sync/query-keys';
import { parseScore } from '@/utils/review';

import { useDraft } from './use-draft';
import { usePendingWrites, useSync } from './use-sync';

type Submission = Schemas['Submission'];

const REVIEW_PATH = '/submissions/{id}/review';
const PREFETCH_COUNT = 3;

const reviewSchema = z.object({
  teacherScore: z.number().optional(),
  teacherComment: z.string().optional(),
  teacherAudioId: z.string().optional(),
});

/** A field is absent until the teacher edits it. */
const reviewDraftSchema = z.object({
  scoreText: z.string().optional(),
  comment: z.string().optional(),
  /** The file store key of a new voice comment; null removes the submission's own. */
  voiceFileKey: z.string().nullable().optional(),
});

/** Returns a function that shows a submission as it will be once its queued review is sent. */
export function useQueuedReviews() {
  const writes = usePendingWrites(REVIEW_PATH);
  return useCallback(
    (submission: Submission): Submission & { isReviewQueued?: boolean } => {
      const write = writes.findLast(({ groupId }) => groupId === submission.id);
      if (!write) return submission;
      const { teacherScore, teacherComment, teacherAudioId } = reviewSchema.parse(
        write.request.body,
      );
      return {
        ...submission,
        teacherScore,
        teacherComment,
        teacherAudioId,
        teacherAudioUrl:
          teacherAudioId === submission.teacherAudioId ? submission.teacherAudioUrl : undefined,
        state: 'returned',
        isReviewQueued: true,
      };
    },
    [writes],
  );
}

export function useStudentSubmissions(assignmentId: string) {
  const applyQueuedReview = useQueuedReviews();
  return useQuery({
    queryKey: [...homeworkKeys.assignment(assignmentId), 'submissions'],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/assignments/{id}/submissions', {
          params: { path: { id: assignmentId } },
          signal,
        }),
      ),
    select: ({ items }) =>
      items.map((item) => ({
        ...item,
        submission: item.submission && applyQueuedReview(item.submission),
      })),
  });
}

/** Loads the next submissions ahead, so that they open at once and through a gap in the connection. */
export function usePrefetchSubmissions(submissionIds: string[]) {
  const queryClient = useQueryClient();
  const joinedIds = submissionIds.slice(0, PREFETCH_COUNT).join();
  useEffect(() => {
    for (const id of joinedIds.split(',').filter(Boolean)) {
      void queryClient.prefetchQuery(buildSubmissionQuery(id));
    }
  }, [joinedIds, queryClient]);
}

export const MAX_COMMENT_LENGTH = 2000;

/** The teacher's score and comment. Edits are drafted on the device, and sending goes through the queue. */
export function useReviewForm(submission: Submission, studentName: string) {
  const { id, title, totalScore } = submission;
  const { queue, files, userId } = useSync();
  const [draft, setDraft, discardDraft] = useDraft(`reviews/${id}`, reviewDraftSchema);
  const scoreText = draft?.scoreText ?? String(submission.teacherScore ?? totalScore ?? '');
  const comment = draft?.comment ?? submission.teacherComment ?? '';
  const score = parseScore(scoreText);

  const voiceFileKey = draft?.voiceFileKey ?? undefined;
  const storedAudioId = draft?.voiceFileKey === undefined ? submission.teacherAudioId : undefined;

  /** `uri` is a new recording, or null to remove the voice comment. */
  async function setVoiceComment(uri: string | null) {
    setDraft({ ...draft, voiceFileKey: uri && (await files.save(userId, uri)) });
    if (voiceFileKey) await files.remove(voiceFileKey);
  }

  async function queueReview() {
    // An untouched automatic total is not stored as the teacher's score, so a regrade still applies.
    const teacherScore = draft?.scoreText === undefined ? submission.teacherScore : score;
    const group = { groupId: id, title: `${studentName} · ${title}` };
    const teacherAudioId = voiceFileKey ? randomUUID() : storedAudioId;
    const uploads =
      voiceFileKey && teacherAudioId
        ? [{ ...group, ...buildRecordingUpload(teacherAudioId, voiceFileKey) }]
        : [];
    await queue.enqueueAll([
      ...uploads,
      {
        ...group,
        request: {
          method: 'PUT',
          path: REVIEW_PATH,
          params: { id },
          body: { teacherScore, teacherComment: comment, teacherAudioId },
        },
        userTexts: comment ? [comment] : [],
        replyKey: homeworkKeys.submission(id),
        invalidates: [homeworkKeys.all],
      },
    ]);
    discardDraft();
  }

  return {
    scoreText,
    score,
    comment,
    setScoreText: (text: string) => setDraft({ ...draft, scoreText: text }),
    setComment: (text: string) => setDraft({ ...draft, comment: text }),
    voiceComment:
      voiceFileKey || storedAudioId
        ? { fileKey: voiceFileKey, url: storedAudioId && submission.teacherAudioUrl }
        : undefined,
    setVoiceComment,
    queueReview,
  };
}

function useInvalidateSubmissions() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: homeworkKeys.all }),
      queryClient.invalidateQueries({ queryKey: homeworkKeys.submissions }),
    ]);
}

export function useReturnMarked(assignmentId: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/assignments/{id}/return-all', { params: { path: { id: assignmentId } } })),
    onSuccess: useInvalidateSubmissions(),
  });
}

export function useReopenSubmission(submissionId: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/submissions/{id}/reopen', { params: { path: { id: submissionId } } })),
    onSuccess: useInvalidateSubmissions(),
  });
}
