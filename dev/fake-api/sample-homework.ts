import { addDays } from 'date-fns/addDays';

import type { Schemas } from '@/services/api/client';

type ExerciseFields = Partial<Schemas['Exercise']> & Pick<Schemas['Exercise'], 'id' | 'type'>;

export const SAMPLE_CLASS: Schemas['Class'] = {
  id: 'class-2b',
  name: 'Chinese 2B',
  teacherName: 'Sample teacher',
  joinCode: 'K7M2QX',
  isClosed: false,
  studentCount: 1,
  createdAt: '2026-09-01T08:00:00Z',
};

export function buildExercise(fields: ExerciseFields): Schemas['Exercise'] {
  return { skill: 'read', prompt: '', maxScore: 100, annotations: {}, ...fields };
}

export function buildAssignment(
  fields: Partial<Schemas['Assignment']> & Pick<Schemas['Assignment'], 'id' | 'title'>,
  exercises: Schemas['Exercise'][],
) {
  const assignment: Schemas['Assignment'] = {
    classId: SAMPLE_CLASS.id,
    className: SAMPLE_CLASS.name,
    dueAt: addDays(new Date(), 3).toISOString(),
    status: 'published',
    exerciseCount: exercises.length,
    mainType: exercises[0]?.type,
    ...fields,
  };
  return { assignment, exercises };
}

export type FakeAssignment = ReturnType<typeof buildAssignment>;

const PINYIN: Record<string, string> = {
  我: 'wǒ',
  要: 'yào',
  喝: 'hē',
  茶: 'chá',
  水: 'shuǐ',
  想: 'xiǎng',
  咖啡: 'kā fēi',
  饺子: 'jiǎo zi',
  米饭: 'mǐ fàn',
};

/** Annotates each of `texts`, in which spaces separate the words. */
function annotate(...texts: string[]): Schemas['Annotations'] {
  return Object.fromEntries(
    texts.map((text) => {
      const words = text.split(' ');
      return [
        words.join(''),
        words.map((word) => ({ text: word, pinyin: PINYIN[word]?.split(' ') })),
      ];
    }),
  );
}

export const SAMPLE_EXERCISES = {
  choice: buildExercise({
    id: 'exercise-choice',
    type: 'choice',
    prompt: 'What does this sentence mean?',
    referenceText: '我要咖啡。',
    options: ['I want coffee', 'I have coffee', 'I want tea'],
    answer: { optionIndex: 0 },
    explanation: '要 yào means “want”. “Have” is 有 yǒu.',
    annotations: annotate('我 要 咖啡 。'),
  }),
  truefalse: buildExercise({
    id: 'exercise-truefalse',
    type: 'truefalse',
    prompt: 'The speaker drinks water.',
    referenceText: '我喝茶。',
    answer: { value: false },
    annotations: annotate('我 喝 茶 。'),
  }),
  match: buildExercise({
    id: 'exercise-match',
    type: 'match',
    pairs: [
      { left: 'dumplings', right: '饺子' },
      { left: 'tea', right: '茶' },
      { left: 'rice', right: '米饭' },
      { left: 'water', right: '水' },
    ],
    annotations: annotate('饺子', '茶', '米饭', '水'),
  }),
  order: buildExercise({
    id: 'exercise-order',
    type: 'order',
    skill: 'write',
    prompt: 'Say “I would like to drink tea.”',
    answer: { orders: [['我', '想', '喝', '茶']] },
    annotations: annotate('我', '想', '喝', '茶'),
  }),
};

export function buildSampleAssignments(): FakeAssignment[] {
  const dueAt = addDays(new Date(), -2).toISOString();
  return [
    buildAssignment({ id: 'drinks', title: 'Drinks', dueAt }, [SAMPLE_EXERCISES.truefalse]),
    buildAssignment(
      { id: 'restaurant', title: 'At the restaurant' },
      Object.values(SAMPLE_EXERCISES),
    ),
  ];
}
