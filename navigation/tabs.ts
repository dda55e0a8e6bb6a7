import type { TabName } from './types';

/** In display order. A tab's route decides which role sees it. */
export const TABS = {
  Homework: { icon: 'reader', labelKey: 'tabs.homework' },
  Practice: { icon: 'barbell', labelKey: 'tabs.practice' },
  Assistant: { icon: 'chatbubbles', labelKey: 'tabs.assistant' },
  Classes: { icon: 'people', labelKey: 'tabs.classes' },
  Library: { icon: 'library', labelKey: 'tabs.library' },
  Me: { icon: 'person', labelKey: 'tabs.me' },
} as const satisfies Record<TabName, unknown>;
