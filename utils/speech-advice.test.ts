import { selectAdvice } from './speech-advice';

import { buildSyllable } from '@/test/speech-results';

it.each([
  ['tone', { tone: 2, heardTone: 3 }, 'tone2Not3'],
  ['tone', { tone: 2, heardTone: 4 }, 'tone2'],
  ['tone', { tone: 5, heardTone: 1 }, 'toneNeutral'],
  ['initial', { initial: 'p', heardInitial: 'b' }, 'aspirated'],
  ['initial', { initial: 'zh', heardInitial: 'ch' }, 'unaspirated'],
  ['initial', { initial: 'zh', heardInitial: 'z' }, 'retroflexNotDental'],
  ['initial', { initial: 'x', heardInitial: 'sh' }, 'palatal'],
  ['initial', { initial: 'n', heardInitial: 'l' }, 'initialN'],
  ['initial', { initial: 'r', heardInitial: 'l' }, 'rNotL'],
  ['final', { initial: 'l', final: 'ü', heardFinal: 'u' }, 'umlautNotU'],
  ['final', { final: 'ang', heardFinal: 'an' }, 'finalNg'],
  ['final', { final: 'en', heardFinal: 'eng' }, 'finalN'],
  ['final', { initial: 'sh', final: 'i', heardFinal: 'e' }, 'buzzedI'],
  ['final', { initial: 'x', final: 'i', heardFinal: 'ei' }, 'finalI'],
  ['pause', { pauseKind: 'run_on' }, 'runOn'],
] as const)('advises on the %s of %j with %s', (kind, overrides, expected) => {
  expect(selectAdvice({ kind, syllable: buildSyllable(overrides), score: 30 })).toBe(expected);
});
