import type { Schemas } from '@/services/api/client';

const COMMON = { skill: 'write', maxScore: 100, annotations: {} } as const;

export const COMPOSITION: Schemas['Exercise'] = {
  ...COMMON,
  id: 'composition',
  type: 'composition',
  prompt: 'Describe your weekend.',
};

export const FREE: Schemas['Exercise'] = {
  ...COMMON,
  id: 'free',
  type: 'free',
  prompt: 'What do you drink?',
};

export const DIALOGUE: Schemas['Exercise'] = {
  ...COMMON,
  id: 'dialogue',
  type: 'dialogue',
  prompt: '',
  scenario: 'A tea house',
  dialogue: {
    studentRole: 'Guest',
    partnerRole: 'Waiter',
    goal: 'Order tea',
    openingLine: '您喝什么？',
  },
};

export const CORRECTED_FEEDBACK: Schemas['AnswerFeedback'] = {
  overall: 84,
  headline: 'Easy to follow',
  comment: 'Check your measure words.',
  sentences: [
    {
      original: '我要一个茶。',
      suggestion: '我要一杯茶。',
      reason: 'Drinks are counted in cups.',
      category: 'measure_word',
    },
  ],
};
