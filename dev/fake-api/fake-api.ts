import { randomUUID } from 'expo-crypto';

import { createRouter, FakeRefusal, type FakeRoutes } from './router';
import { buildSampleAssignments, SAMPLE_CLASS } from './sample-homework';

import type { Schemas } from '@/services/api/client';
import { computeTotalScore, scoreResponse } from '@/utils/objective-scoring';

const SAMPLE_STUDENT: Schemas['Profile'] = {
  // A new id on each load keeps out what the device stored for an earlier instance of this API.
  id: randomUUID(),
  email: 'student@example.com',
  role: 'student',
  displayName: 'Sample student',
  uiLanguage: 'en',
  timeZone: 'UTC',
  createdAt: '2026-09-01T08:00:00Z',
};

function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new FakeRefusal(404, 'not_found');
  return value;
}

/**
 * The student's homework routes, in memory, for one student and one class. Any login is accepted,
 * and only objective exercises are scored. Tests may change `state` directly.
 */
export function createFakeApi({ assignments = buildSampleAssignments(), isMember = true } = {}) {
  const state = {
    assignments,
    isMember,
    submissions: [] as Schemas['Submission'][],
    answers: [] as Schemas['Answer'][],
  };
  const session = { token: 'fake-token', profile: SAMPLE_STUDENT };

  const getAssignment = (id: string | undefined) =>
    requireValue(state.assignments.find(({ assignment }) => assignment.id === id));
  const findAttempt = (assignmentId: string) =>
    state.submissions.find((submission) => submission.assignmentId === assignmentId);
  const listAnswers = (submissionId: string | undefined) =>
    state.answers.filter((answer) => answer.submissionId === submissionId);

  function getOpenAssignment(id: string | undefined) {
    const { assignment } = getAssignment(id);
    if (assignment.status === 'closed') throw new FakeRefusal(409, 'assignment_closed');
    return assignment;
  }

  function getDetail(id: string): Schemas['SubmissionDetail'] {
    const submission = requireValue(state.submissions.find((other) => other.id === id));
    const { exercises } = getAssignment(submission.assignmentId);
    const studentName = SAMPLE_STUDENT.displayName;
    return { submission, studentName, exercises, answers: listAnswers(id) };
  }

  function startSubmission({ id, assignmentId }: Schemas['SubmissionStart']) {
    const submission = findAttempt(assignmentId) ?? {
      id,
      assignmentId,
      kind: 'homework',
      title: getOpenAssignment(assignmentId).title,
      studentId: SAMPLE_STUDENT.id,
      state: 'in_progress',
      attemptNumber: 1,
      answeredCount: 0,
      isLate: false,
      startedAt: new Date().toISOString(),
    };
    if (!state.submissions.includes(submission)) state.submissions.push(submission);
    return submission;
  }

  function saveAnswer(id: string, input: Schemas['AnswerInput']): Schemas['Answer'] {
    const { submission, exercises, answers } = getDetail(input.submissionId);
    const existing = answers.find((answer) => answer.exerciseId === input.exerciseId);
    if (existing) return existing;

    getOpenAssignment(submission.assignmentId);
    const exercise = requireValue(exercises.find((other) => other.id === input.exerciseId));
    const autoScore = scoreResponse(exercise, input.response) ?? undefined;
    const answerState = autoScore === undefined ? 'pending' : 'scored';
    const answer = { ...input, id, autoScore, state: answerState, annotations: {} } as const;
    state.answers.push(answer);
    submission.answeredCount++;
    return answer;
  }

  function submit(id: string): Schemas['SubmissionDetail'] {
    const { submission, exercises, answers } = getDetail(id);
    if (submission.state !== 'in_progress') return getDetail(id);

    const { dueAt } = getOpenAssignment(submission.assignmentId);
    const isScored = answers.every((answer) => answer.state === 'scored');
    const scores = exercises.map(
      (exercise) => answers.find((answer) => answer.exerciseId === exercise.id)?.autoScore ?? 0,
    );
    submission.state = isScored ? 'marked' : 'marking';
    submission.totalScore = isScored ? computeTotalScore(scores) : undefined;
    submission.submittedAt = new Date().toISOString();
    submission.isLate = new Date(dueAt) < new Date();
    return getDetail(id);
  }

  function updateSubmission(id: string, fields: Partial<Schemas['Submission']>) {
    Object.assign(getDetail(id).submission, fields);
    return getDetail(id);
  }

  function joinClass(code: string): Schemas['Class'] {
    if (code !== SAMPLE_CLASS.joinCode) throw new FakeRefusal(404, 'invalid_join_code');
    state.isMember = true;
    return SAMPLE_CLASS;
  }

  function listHomework(): Schemas['HomeworkItem'][] {
    if (!state.isMember) return [];
    return state.assignments.map(({ assignment }) => ({
      assignment,
      submission: findAttempt(assignment.id),
    }));
  }

  function getAssignmentDetail(id: string): Schemas['AssignmentDetail'] {
    const { assignment, exercises } = getAssignment(id);
    const submission = findAttempt(id);
    const exerciseIds = exercises.map((exercise) => exercise.id);
    return { assignment, exercises, exerciseIds, submission, answers: listAnswers(submission?.id) };
  }

  const routes: FakeRoutes = {
    '/info': { get: () => ({ sampleAi: false }) },
    '/auth/signup': { post: () => session },
    '/auth/login': { post: () => session },
    '/auth/logout': { post: () => undefined },
    '/me': { get: () => SAMPLE_STUDENT, patch: () => SAMPLE_STUDENT },
    '/classes': { get: () => ({ items: state.isMember ? [SAMPLE_CLASS] : [] }) },
    '/classes/join': { post: ({ body }) => joinClass(body.code) },
    '/classes/{id}/membership': { delete: () => void (state.isMember = false) },
    '/assignments': { get: () => ({ items: listHomework() }) },
    '/assignments/{id}': { get: ({ id }) => getAssignmentDetail(id) },
    '/submissions': { post: ({ body }) => startSubmission(body) },
    '/submissions/{id}': { get: ({ id }) => getDetail(id) },
    '/submissions/{id}/submit': { post: ({ id }) => submit(id) },
    '/submissions/{id}/retry': { post: ({ id }) => updateSubmission(id, { state: 'marking' }) },
    '/submissions/{id}/review': {
      put: ({ id, body }) => updateSubmission(id, { ...body, state: 'returned' }),
    },
    '/answers/{id}': { put: ({ id, body }) => saveAnswer(id, body) },
  };

  return { fetch: createRouter(routes), session, state };
}
