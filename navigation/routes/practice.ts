import type { PracticeRequest } from '@/hooks/use-practice';
import type { Routes } from '@/navigation/types';
import { AbilityReportScreen } from '@/screens/placement/ability-report-screen';
import { PlacementRunnerScreen } from '@/screens/placement/placement-runner-screen';
import { PlacementScreen } from '@/screens/placement/placement-screen';
import { StartingLevelScreen } from '@/screens/placement/starting-level-screen';
import { DialogueScenariosScreen } from '@/screens/practice/dialogue-scenarios-screen';
import { OwnPracticeScreen } from '@/screens/practice/own-practice-screen';
import { PracticeScreen } from '@/screens/practice/practice-screen';
import { StartPracticeScreen } from '@/screens/practice/start-practice-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    StartPractice: PracticeRequest;
    OwnPractice: { mode: 'speaking' | 'dialogue' };
    DialogueScenarios: undefined;
    Placement: undefined;
    PlacementRunner: { submissionId: string };
    AbilityReport: { submissionId: string };
    StartingLevel: undefined;
  }
}

export const practiceRoutes: Routes = {
  Practice: { component: PracticeScreen, audience: 'student', path: 'practice' },
  StartPractice: { component: StartPracticeScreen, audience: 'student', isModal: true },
  OwnPractice: { component: OwnPracticeScreen, audience: 'student' },
  DialogueScenarios: {
    component: DialogueScenariosScreen,
    audience: 'student',
    path: 'practice/dialogues',
  },
  Placement: { component: PlacementScreen, audience: 'student', path: 'placement' },
  PlacementRunner: { component: PlacementRunnerScreen, audience: 'student', isModal: true },
  AbilityReport: {
    component: AbilityReportScreen,
    audience: 'student',
    path: 'reports/:submissionId',
  },
  StartingLevel: { component: StartingLevelScreen, audience: 'student', path: 'starting-level' },
};
