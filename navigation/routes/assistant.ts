import type { Routes } from '@/navigation/types';
import { AskWhyScreen } from '@/screens/assistant/ask-why-screen';
import { AssistantScreen } from '@/screens/assistant/assistant-screen';
import { ThreadHistoryScreen } from '@/screens/assistant/thread-history-screen';
import { ThreadScreen } from '@/screens/assistant/thread-screen';
import { TranslationDetailScreen } from '@/screens/assistant/translation-detail-screen';
import { TranslationHistoryScreen } from '@/screens/assistant/translation-history-screen';
import type { Schemas } from '@/services/api/client';

declare module '@/navigation/types' {
  interface RouteParams {
    TeacherAssistant: undefined;
    AskWhy: { question: string };
    ThreadHistory: { mode: Schemas['ChatMode'] };
    Thread: { threadId: string; mode: Schemas['ChatMode'] };
    TranslationHistory: undefined;
    TranslationDetail: { translation: Schemas['Translation'] };
  }
}

export const assistantRoutes: Routes = {
  Assistant: { component: AssistantScreen, audience: 'student', path: 'assistant' },
  TeacherAssistant: { component: AssistantScreen, audience: 'teacher', path: 'teacher-assistant' },
  AskWhy: { component: AskWhyScreen, audience: 'signedIn' },
  ThreadHistory: { component: ThreadHistoryScreen, audience: 'signedIn', path: 'threads/:mode' },
  Thread: { component: ThreadScreen, audience: 'signedIn', path: 'threads/:mode/:threadId' },
  TranslationHistory: {
    component: TranslationHistoryScreen,
    audience: 'signedIn',
    path: 'translations',
  },
  TranslationDetail: { component: TranslationDetailScreen, audience: 'signedIn' },
};
