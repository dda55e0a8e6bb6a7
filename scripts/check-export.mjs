// Exports the production bundles, and fails if they hold tooling code or exceed their size budgets.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MB = 7;
const MAX_ASSETS_MB = 16;
const TOOLING_SOURCE = /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$/;
const EMBEDDED_FONTS = JSON.parse(readFileSync('constants/embedded-fonts.json', 'utf8'));

function readJson(path) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function measureMegabytes(paths) {
  return [...new Set(paths)].reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;
}

function listProblems(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const bytecodeMb = measureMegabytes([join(OUTPUT_DIRECTORY, bundle)]);
  const assetsMb = measureMegabytes([
    ...assets.map((asset) => join(OUTPUT_DIRECTORY, asset.path)),
    ...EMBEDDED_FONTS.map((font) => font.path),
  ]);
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`,
  );

  const problems = sources
    .filter((path) => TOOLING_SOURCE.test(path))
    .map((path) => `includes ${path}`);
  // Guards the check above against a change in how the source map writes paths.
  if (!sources.some((path) => /^\/?App\.tsx$/.test(path)))
    problems.push('source map lacks App.tsx');
  if (bytecodeMb > MAX_BYTECODE_MB) problems.push(`bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  if (assetsMb > MAX_ASSETS_MB) problems.push(`assets exceed ${MAX_ASSETS_MB} MB`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'expo',
  ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);

const problems = PLATFORMS.flatMap(listProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
