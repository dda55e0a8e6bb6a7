import type { Schemas } from '@/services/api/client';

type Syllable = Schemas['SyllableResult'];

/** A correctly spoken 茶. */
export function buildSyllable(overrides: Partial<Syllable> = {}): Syllable {
  const { tone = 2, initial = 'ch', final = 'a' } = overrides;
  return {
    index: 0,
    hanzi: '茶',
    pinyin: 'chá',
    toneScore: 95,
    initialScore: 95,
    finalScore: 95,
    pauseIssue: false,
    skipped: false,
    startMs: 500,
    endMs: 800,
    tone,
    initial,
    final,
    heardTone: tone,
    heardInitial: initial,
    heardFinal: final,
    pitchContour: [3, 4, 5],
    targetContour: [3, 4, 5],
    ...overrides,
  };
}

/** 喝茶, with 茶 spoken in tone 4. */
export function buildSpeechResult(): Schemas['SpeechResult'] {
  return {
    text: '喝茶',
    overall: 72,
    fluency: 90,
    completeness: 100,
    speechRate: 3,
    syllables: [
      buildSyllable({
        hanzi: '喝',
        pinyin: 'hē',
        tone: 1,
        initial: 'h',
        final: 'e',
        startMs: 200,
        endMs: 500,
      }),
      buildSyllable({ index: 1, toneScore: 24, heardTone: 4, pitchContour: [5, 3, 1] }),
    ],
  };
}
