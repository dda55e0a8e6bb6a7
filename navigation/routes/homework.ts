import type { Exercise } from '@/components/exercises/types';
import type { Routes } from '@/navigation/types';
import { AssignmentPreviewScreen } from '@/screens/homework/assignment-preview-screen';
import { HomeworkScreen } from '@/screens/homework/homework-screen';
import { JoinClassScreen } from '@/screens/homework/join-class-screen';
import { MyClassesScreen } from '@/screens/homework/my-classes-screen';
import { PracticeRunnerScreen } from '@/screens/homework/practice-runner-screen';
import { RefusedWorkScreen } from '@/screens/homework/refused-work-screen';
import { ResultScreen } from '@/screens/homework/result-screen';
import { RunnerScreen } from '@/screens/homework/runner-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    Runner: { assignmentId: string };
    PracticeRunner: { submissionId: string };
    Result: { submissionId: string };
    AssignmentPreview: { assignmentId: string } | { exercises: Exercise[] };
    JoinClass: { code?: string } | undefined;
    MyClasses: undefined;
    RefusedWork: undefined;
  }
}

export const homeworkRoutes: Routes = {
  Homework: { component: HomeworkScreen, audience: 'student' },
  Runner: {
    component: RunnerScreen,
    audience: 'student',
    path: 'assignments/:assignmentId',
    isModal: true,
  },
  PracticeRunner: { component: PracticeRunnerScreen, audience: 'student', isModal: true },
  Result: { component: ResultScreen, audience: 'student', path: 'results/:submissionId' },
  AssignmentPreview: {
    component: AssignmentPreviewScreen,
    audience: 'teacher',
    path: 'assignments/:assignmentId/preview',
    isModal: true,
  },
  JoinClass: { component: JoinClassScreen, audience: 'student', path: 'join/:code?' },
  MyClasses: { component: MyClassesScreen, audience: 'student', path: 'my-classes' },
  RefusedWork: { component: RefusedWorkScreen, audience: 'signedIn' },
};
