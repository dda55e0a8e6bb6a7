import type { Routes } from '@/navigation/types';
import { DailyReviewScreen } from '@/screens/cards/daily-review-screen';
import { MistakesScreen } from '@/screens/cards/mistakes-screen';
import { PronunciationProfileScreen } from '@/screens/cards/pronunciation-profile-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    DailyReview: { submissionId: string } | undefined;
    Mistakes: undefined;
    PronunciationProfile: undefined;
  }
}

export const cardRoutes: Routes = {
  DailyReview: {
    component: DailyReviewScreen,
    audience: 'student',
    path: 'daily-review',
    isModal: true,
  },
  Mistakes: { component: MistakesScreen, audience: 'student', path: 'mistakes' },
  PronunciationProfile: {
    component: PronunciationProfileScreen,
    audience: 'student',
    path: 'pronunciation',
  },
};
