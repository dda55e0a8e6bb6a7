const CHINESE_RUN =
  /([\u2E80-\u2FDF\u3000-\u303F\u3400-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{20000}-\u{323AF}]+)/u;
const KANA = /[\u3040-\u30FF]/;
/** Arabic, Thai, kana, kanji and Hangul. */
const SYSTEM_FONT_SCRIPT = /[\u0600-\u06FF\u0E00-\u0E7F\u3040-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]/;

export interface ScriptRun {
  text: string;
  isChinese: boolean;
}

/** Counts characters as the server's limits do; `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Text with kana is Japanese, so its Han characters are not a Chinese run. */
export function splitScriptRuns(text: string): ScriptRun[] {
  if (KANA.test(text)) return [{ text, isChinese: false }];
  return text
    .split(CHINESE_RUN)
    .map((run, index) => ({ text: run, isChinese: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}

/** Whether `text` has a script that Noto Sans does not cover. */
export function needsSystemFont(text: string): boolean {
  return SYSTEM_FONT_SCRIPT.test(text);
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}
