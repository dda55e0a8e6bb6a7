import { speakingForm } from './speaking-form';

import { findErrorCodes } from '@/components/editor/rules';

it.each([
  ['sentence', '我想喝茶。', {}],
  ['sentence', 'hello', { referenceText: 'no_chinese' }],
  ['char', '朋友', { referenceText: 'not_one_character' }],
  ['passage', '茶'.repeat(401), { referenceText: 'too_many_syllables' }],
  ['free', '', { prompt: 'required' }],
] as const)('validates the text of mode %s (case %#)', (speakingMode, referenceText, expected) => {
  const content = {
    type: 'speaking',
    skill: 'speak',
    prompt: '',
    speakingMode,
    referenceText,
  } as const;
  expect(findErrorCodes(speakingForm, content)).toEqual(expected);
});
