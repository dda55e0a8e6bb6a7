import { splitDisplayRuns } from './script-runs';

it.each([
  ['a Japanese label without kana', '写真', 'ja', []],
  ['a Japanese counter', '8画', 'ja', []],
  ['a Japanese date beside a Chinese title', '第三课 · 1月12日(火)', 'ja', ['第三课']],
  ['a Japanese weekday', '金曜日 18:00', 'ja', []],
  ['the same characters in another interface language', '写真', 'de', ['写真']],
  ['Chinese text in the Japanese interface', '我要茶。', 'ja', ['我要茶。']],
  ['a single character that is also a Japanese counter', '画', 'ja', ['画']],
  [
    'a Chinese example in the Japanese strings',
    '欢迎光临！您想吃什么？',
    'ja',
    ['欢迎光临！您想吃什么？'],
  ],
] as const)('finds the Chinese runs of %s', (_description, text, language, expected) => {
  const chineseRuns = splitDisplayRuns(text, language).filter((run) => run.isChinese);
  expect(chineseRuns.map((run) => run.text)).toEqual(expected);
});
