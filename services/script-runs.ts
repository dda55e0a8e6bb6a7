import type { Language } from '@/constants/languages';
import { resources } from '@/locales/resources';
import { splitScriptRuns, type ScriptRun } from '@/utils/text';

function listHanRuns(node: unknown): string[] {
  if (typeof node !== 'string') return Object.values(node as object).flatMap(listHanRuns);
  return splitScriptRuns(node).flatMap((run) => (run.isChinese ? [run.text] : []));
}

/** The Han runs that the English strings also have are Chinese examples, so they are excluded. */
function collectJapaneseRuns(): Set<string> {
  const chineseExamples = new Set(listHanRuns(resources.en));
  return new Set(listHanRuns(resources.ja).filter((run) => !chineseExamples.has(run)));
}

/** What stands between the digits of a Japanese date, such as 1月12日(火) or 1月12日火曜日. */
const DATE_RUN = /^[年月日火水木金土曜]+$/;

let japaneseRuns: Set<string> | undefined;

/**
 * Splits `text` as `splitScriptRuns` does, except that Japanese interface strings without kana,
 * such as 写真, and dates are not Chinese runs. A single character is always study material.
 */
export function splitDisplayRuns(text: string, language: Language): ScriptRun[] {
  const runs = splitScriptRuns(text);
  if (language !== 'ja' || text.length === 1) return runs;
  const interfaceRuns = (japaneseRuns ??= collectJapaneseRuns());
  const hasDate = /\d[年月]|曜日/.test(text);
  const isJapanese = (run: string) => interfaceRuns.has(run) || (hasDate && DATE_RUN.test(run));
  return runs.map((run) => (isJapanese(run.text) ? { ...run, isChinese: false } : run));
}
