// Usage: npm run screenshots -- [PATTERN...] [--viewport 320x568] [--theme dark] [--language de]
//   [--font-scale 2]
// The first three options take comma-separated lists; every combination is captured.
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    viewport: { type: 'string' },
    theme: { type: 'string' },
    language: { type: 'string' },
    'font-scale': { type: 'string' },
  },
});

const filter = positionals.length > 0 ? ['--grep', positionals.join('|')] : [];
const { status } = spawnSync('playwright', ['test', '--project=screenshots', ...filter], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_VIEWPORT: values.viewport,
    SCREENSHOT_THEME: values.theme,
    SCREENSHOT_LANGUAGE: values.language,
    SCREENSHOT_FONT_SCALE: values['font-scale'],
  },
});
process.exitCode = status ?? 1;
