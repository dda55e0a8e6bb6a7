import { MAX_ASSISTANT_TEXT_LENGTH } from '@/constants/assistant';
import { i18n } from '@/services/i18n';

import { buildAskWhyQuestion } from './ask-why';
import { countCodePoints } from './text';

const t = i18n.getFixedT('en', 'assistant');

it('gives the exercise, the answer and the key', () => {
  const question = buildAskWhyQuestion(t, {
    exercise: {
      type: 'choice',
      skill: 'read',
      prompt: 'Choose the measure word',
      referenceText: '一＿书',
      options: ['本', '个'],
      answer: { optionIndex: 0 },
    },
    response: { optionIndex: 1 },
  });

  expect(question.split('\n')).toEqual([
    'Why is my answer wrong?',
    'Question: Choose the measure word',
    'Text: 一＿书',
    'Options: 本 / 个',
    'My answer: 个',
    'Correct answer: 本',
  ]);
});

it('keeps the longest exercise within the limit of a message', () => {
  const options = ['甲', '乙'].map((character) => character.repeat(200));
  const question = buildAskWhyQuestion(t, {
    exercise: {
      type: 'choice',
      skill: 'read',
      prompt: '问'.repeat(1000),
      referenceText: '文'.repeat(2000),
      options,
      answer: { optionIndex: 0 },
    },
    response: { optionIndex: 1 },
  });

  expect(countCodePoints(question)).toBeLessThanOrEqual(MAX_ASSISTANT_TEXT_LENGTH);
});
