const SPACED_WORDS = /\S\s+\S/;
const CLOSING_PUNCTUATION = /^[，。！？；：、…”’」』）》,.!?;:)]+$/;
const FINAL_FULL_STOP = /[。.]$/;

/** A teacher who types spaces between words has already chosen the chips. */
export function hasSpacedWords(sentence: string): boolean {
  return SPACED_WORDS.test(sentence);
}

/** Joins punctuation to the word before it, and drops a final full stop, which would mark the last chip. */
export function buildChips(words: string[]): string[] {
  const chips: string[] = [];
  for (const word of words.filter((candidate) => candidate.trim() !== '')) {
    const previous = CLOSING_PUNCTUATION.test(word) ? (chips.pop() ?? '') : '';
    chips.push(previous + word);
  }
  const last = chips.pop()?.replace(FINAL_FULL_STOP, '');
  return last ? [...chips, last] : chips;
}

export function mergeWithNext(chips: string[], index: number): string[] {
  return [
    ...chips.slice(0, index),
    chips.slice(index, index + 2).join(''),
    ...chips.slice(index + 2),
  ];
}

/** Returns each way to cut `chip` in two. */
export function listSplits(chip: string): [string, string][] {
  const characters = Array.from(chip);
  return characters
    .slice(1)
    .map((_, index) => [
      characters.slice(0, index + 1).join(''),
      characters.slice(index + 1).join(''),
    ]);
}
