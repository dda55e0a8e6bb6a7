import type { Routes } from '@/navigation/types';
import { SayItScreen } from '@/screens/speaking/say-it-screen';
import type { Schemas } from '@/services/api/client';

declare module '@/navigation/types' {
  interface RouteParams {
    /** `words` gives the pinyin to show. A single word is also scored against its given pinyin. */
    SayIt: { text: string; words?: Schemas['AnnotatedWord'][] };
  }
}

export const speakingRoutes: Routes = {
  SayIt: { component: SayItScreen, audience: 'signedIn', path: 'say/:text' },
};
