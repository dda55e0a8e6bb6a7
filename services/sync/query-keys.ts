export const homeworkKeys = {
  /** A prefix of the list's key and of every assignment's. */
  all: ['assignments'] as const,
  list: ['assignments', 'list'] as const,
  assignment: (assignmentId: string) => ['assignments', assignmentId] as const,
  /** A prefix of every submission's key. */
  submissions: ['submissions'] as const,
  submission: (submissionId: string) => ['submissions', submissionId] as const,
};
