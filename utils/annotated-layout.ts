export interface AnnotatedWord {
  text: string;
  /** One entry per code point. Absent for text that has no reading. */
  pinyin?: string[];
}

export interface IndexedWord extends AnnotatedWord {
  /** Code-point index of the word in its text. */
  start: number;
}

/** Words that must stay on one line, such as a word and the punctuation after it. */
export interface WordGroup {
  words: IndexedWord[];
  endsParagraph: boolean;
}

const OPENING_MARK = /^[“‘「『（《〈【([]$/;
const TRAILING_MARK = /^[\s，。！？；：、…—”’」』）》〉】,.!?;:)\]%]$/;
const HAN = /[\u3007\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{323AF}]/u;

export function containsHan(text: string): boolean {
  return HAN.test(text);
}

/** Lines break between the groups, so never inside a word, before closing punctuation or after opening. */
export function groupWords(words: AnnotatedWord[]): WordGroup[] {
  const groups: WordGroup[] = [];
  let start = 0;
  for (const word of words) {
    const group = groups.at(-1);
    const openGroup = group?.endsParagraph ? undefined : group;
    const previousText = openGroup?.words.at(-1)?.text ?? '';
    if (word.text === '\n') {
      if (openGroup) openGroup.endsParagraph = true;
      else groups.push({ words: [], endsParagraph: true });
    } else if (openGroup && (TRAILING_MARK.test(word.text) || OPENING_MARK.test(previousText))) {
      openGroup.words.push({ ...word, start });
    } else {
      groups.push({ words: [{ ...word, start }], endsParagraph: false });
    }
    start += Array.from(word.text).length;
  }
  return groups;
}

/** Writes the syllables of one word together, with an apostrophe before a vowel: xī'ān. */
export function joinSyllables(syllables: string[]): string {
  return syllables
    .map((syllable, index) =>
      index > 0 && /^[aeo]/.test(syllable.normalize('NFD')) ? `'${syllable}` : syllable,
    )
    .join('');
}
