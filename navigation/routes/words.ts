import type { Routes } from '@/navigation/types';
import { DictionaryScreen } from '@/screens/words/dictionary-screen';
import { WordBookScreen } from '@/screens/words/word-book-screen';

declare module '@/navigation/types' {
  interface RouteParams {
    WordBook: undefined;
    Dictionary: { query?: string } | undefined;
  }
}

export const wordRoutes: Routes = {
  WordBook: { component: WordBookScreen, audience: 'signedIn', path: 'words' },
  Dictionary: { component: DictionaryScreen, audience: 'signedIn', path: 'dictionary' },
};
