import type { Routes } from '@/navigation/types';
import { AssignmentQuestionsScreen } from '@/screens/insights/assignment-questions-screen';
import { QuestionAnswersScreen } from '@/screens/insights/question-answers-screen';
import { StudentTrendScreen } from '@/screens/insights/student-trend-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    AssignmentQuestions: { assignmentId: string };
    QuestionAnswers: { assignmentId: string; exerciseId: string };
    StudentTrend: { classId: string; studentId: string };
  }
}

export const insightsRoutes: Routes = {
  AssignmentQuestions: {
    component: AssignmentQuestionsScreen,
    audience: 'teacher',
    path: 'questions/:assignmentId',
  },
  QuestionAnswers: {
    component: QuestionAnswersScreen,
    audience: 'teacher',
    path: 'questions/:assignmentId/:exerciseId',
  },
  StudentTrend: {
    component: StudentTrendScreen,
    audience: 'teacher',
    path: 'trends/:classId/:studentId',
  },
};
