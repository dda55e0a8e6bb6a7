import type { Schemas } from './api';

/** The text of the `tea` recordings. */
export const READ_ALOUD: Schemas['ExerciseContent'] = {
  type: 'speaking',
  skill: 'speak',
  speakingMode: 'sentence',
  prompt: '',
  referenceText: '我想喝茶。',
};

export const FREE_EXPRESSION: Schemas['ExerciseContent'] = {
  type: 'free',
  skill: 'speak',
  prompt: 'What do you enjoy doing?',
};

export const DIALOGUE: Schemas['ExerciseContent'] = {
  type: 'dialogue',
  skill: 'speak',
  prompt: '',
  scenario: 'The first day of class.',
  dialogue: {
    studentRole: 'A new student',
    partnerRole: 'A classmate',
    goal: 'Say what you enjoy.',
    openingLine: '你喜欢做什么？',
  },
};

export const LISTENING: Schemas['ExerciseContent'] = {
  type: 'truefalse',
  skill: 'listen',
  prompt: 'The speaker wants tea.',
  audioText: '我想喝茶。',
  answer: { value: true },
};
