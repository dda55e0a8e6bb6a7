import type { WordListSource } from '@/hooks/use-word-list';
import type { Routes } from '@/navigation/types';
import { NewAssignmentScreen } from '@/screens/authoring/new-assignment-screen';
import { WordListPreviewScreen } from '@/screens/authoring/word-list-preview-screen';
import { ExerciseEditorScreen } from '@/screens/library/exercise-editor-screen';
import { ExercisePickerScreen } from '@/screens/library/exercise-picker-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { AssignmentBuilderScreen } from '@/screens/teaching/assignment-builder-screen';
import { ClassDetailScreen } from '@/screens/teaching/class-detail-screen';
import { ClassesScreen } from '@/screens/teaching/classes-screen';
import type { Schemas } from '@/services/api/client';

declare module '@/navigation/types' {
  interface RouteParams {
    ClassDetail: { classId: string };
    /** `words` fills the word list. */
    NewAssignment: { classId: string; words?: string[] };
    /** `draftKey` names the typed text, which is discarded once the assignment exists. */
    WordListPreview: { classId: string; source: WordListSource; draftKey?: string };
    AssignmentBuilder: { assignmentId: string };
    ExercisePicker: { assignmentId: string };
    /** A new exercise is added to the draft with `assignmentId`. */
    ExerciseEditor:
      { exerciseId: string } | { type: Schemas['ExerciseType']; assignmentId?: string };
  }
}

export const teachingRoutes: Routes = {
  Classes: { component: ClassesScreen, audience: 'teacher', path: 'classes' },
  Library: { component: LibraryScreen, audience: 'teacher', path: 'library' },
  ClassDetail: { component: ClassDetailScreen, audience: 'teacher', path: 'classes/:classId' },
  NewAssignment: { component: NewAssignmentScreen, audience: 'teacher' },
  WordListPreview: { component: WordListPreviewScreen, audience: 'teacher' },
  AssignmentBuilder: {
    component: AssignmentBuilderScreen,
    audience: 'teacher',
    path: 'drafts/:assignmentId',
  },
  ExercisePicker: { component: ExercisePickerScreen, audience: 'teacher', isModal: true },
  ExerciseEditor: { component: ExerciseEditorScreen, audience: 'teacher' },
};
