import type { Routes } from '@/navigation/types';
import { AssignmentSubmissionsScreen } from '@/screens/review/assignment-submissions-screen';
import { SubmissionReviewScreen } from '@/screens/review/submission-review-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    AssignmentSubmissions: { assignmentId: string };
    /** `sequence` lists the submissions that "Return and open next" goes through. */
    SubmissionReview: { submissionId: string; sequence?: string[] };
  }
}

export const submissionRoutes: Routes = {
  AssignmentSubmissions: {
    component: AssignmentSubmissionsScreen,
    audience: 'teacher',
    path: 'assignments/:assignmentId/submissions',
  },
  SubmissionReview: { component: SubmissionReviewScreen, audience: 'teacher' },
};
