import type { SpeechProblem } from './speech-problems';

import type speaking from '@/locales/en/speaking.json';

/** A key under `advice` in the `speaking` namespace. */
export type AdviceKey = keyof typeof speaking.advice;

/** Applies when the expected sound matches and, if the rule names one, the heard sound too. */
interface AdviceRule {
  expected: RegExp;
  heard?: RegExp;
  key: AdviceKey;
}

const UNASPIRATED = /^(b|d|g|j|zh|z)$/;
const ASPIRATED = /^(p|t|k|q|ch|c)$/;
const RETROFLEX = /^(zh|ch|sh|r)$/;
const DENTAL = /^[zcs]$/;
const PALATAL = /^[jqx]$/;

// In each list the first matching rule wins, so rules for a specific confusion come first.
const TONE_RULES: AdviceRule[] = [
  { expected: /1/, heard: /4/, key: 'tone1Not4' },
  { expected: /1/, heard: /2/, key: 'tone1Not2' },
  { expected: /2/, heard: /3/, key: 'tone2Not3' },
  { expected: /3/, heard: /2/, key: 'tone3Not2' },
  { expected: /3/, heard: /4/, key: 'tone3Not4' },
  { expected: /4/, heard: /1/, key: 'tone4Not1' },
  { expected: /4/, heard: /3/, key: 'tone4Not3' },
  { expected: /1/, key: 'tone1' },
  { expected: /2/, key: 'tone2' },
  { expected: /3/, key: 'tone3' },
  { expected: /4/, key: 'tone4' },
  { expected: /5/, key: 'toneNeutral' },
];

const INITIAL_RULES: AdviceRule[] = [
  { expected: /^r$/, heard: /^[ln]$/, key: 'rNotL' },
  { expected: RETROFLEX, heard: DENTAL, key: 'retroflexNotDental' },
  { expected: RETROFLEX, heard: PALATAL, key: 'retroflexNotPalatal' },
  { expected: DENTAL, heard: /^(zh|ch|sh|r|j|q|x)$/, key: 'dental' },
  { expected: PALATAL, heard: /^(zh|ch|sh|z|c|s)$/, key: 'palatal' },
  { expected: ASPIRATED, heard: UNASPIRATED, key: 'aspirated' },
  { expected: UNASPIRATED, heard: ASPIRATED, key: 'unaspirated' },
  { expected: /^(z|c|zh|ch|j|q)$/, heard: /^(s|sh|x)$/, key: 'affricate' },
  { expected: /^(s|sh|x)$/, heard: /^(z|c|zh|ch|j|q)$/, key: 'fricative' },
  { expected: RETROFLEX, key: 'retroflex' },
  { expected: DENTAL, key: 'dental' },
  { expected: PALATAL, key: 'palatal' },
  { expected: ASPIRATED, key: 'aspirated' },
  { expected: UNASPIRATED, key: 'unaspirated' },
  { expected: /^n$/, key: 'initialN' },
  { expected: /^l$/, key: 'initialL' },
  { expected: /^m$/, key: 'initialM' },
  { expected: /^f$/, key: 'initialF' },
  { expected: /^h$/, key: 'initialH' },
];

const FINAL_RULES: AdviceRule[] = [
  { expected: /^ü/, heard: /^u/, key: 'umlautNotU' },
  { expected: /^ü/, heard: /^i/, key: 'umlautNotI' },
  { expected: /^(u|ong)/, heard: /^ü/, key: 'finalU' },
  { expected: /^i/, heard: /^ü/, key: 'iNotUmlaut' },
  { expected: /ng$/, heard: /[^g]$/, key: 'finalNg' },
  { expected: /n$/, heard: /[^n]$/, key: 'finalN' },
  { expected: /^ü/, key: 'umlautNotU' },
  { expected: /^ian$/, key: 'finalIan' },
  { expected: /^(e|en|eng)$/, key: 'finalE' },
  { expected: /^(a|an|ang)$/, key: 'finalA' },
  { expected: /^(o|uo)$/, key: 'finalUo' },
  { expected: /^(u|ong)$/, key: 'finalU' },
  { expected: /^(i|in|ing)$/, key: 'finalI' },
  { expected: /^er$/, key: 'finalEr' },
  { expected: /^iu$/, key: 'finalIu' },
  { expected: /^(ui|un)$/, key: 'finalUi' },
  { expected: /./, key: 'glide' },
];

const PAUSE_ADVICE = {
  break_in_word: 'breakInWord',
  hesitation: 'hesitation',
  run_on: 'runOn',
} as const;

function matchRule(rules: AdviceRule[], expected: string, heard: string): AdviceKey {
  const rule = rules.find(
    (candidate) => candidate.expected.test(expected) && (candidate.heard?.test(heard) ?? true),
  );
  return rule?.key ?? 'listenAgain';
}

/** Chooses the advice that is most specific to what was expected and what was heard. */
export function selectAdvice({ kind, syllable }: SpeechProblem): AdviceKey {
  const { initial, final } = syllable;
  switch (kind) {
    case 'skipped':
      return 'skipped';
    case 'pause':
      return PAUSE_ADVICE[syllable.pauseKind ?? 'hesitation'];
    case 'tone':
      return matchRule(TONE_RULES, String(syllable.tone), String(syllable.heardTone));
    case 'initial':
      return matchRule(INITIAL_RULES, initial, syllable.heardInitial);
    case 'final':
      if (final === 'i' && (RETROFLEX.test(initial) || DENTAL.test(initial))) return 'buzzedI';
      return matchRule(FINAL_RULES, final, syllable.heardFinal);
  }
}
