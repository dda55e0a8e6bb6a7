import { readFileSync } from 'node:fs';

import embeddedFonts from './embedded-fonts.json';
import { fonts } from './theme';

it('embeds every font of the theme', () => {
  expect(embeddedFonts.map(({ fontFamily }) => fontFamily)).toEqual(Object.values(fonts));
});

it.each(embeddedFonts)('names $fontFamily as its file does', ({ fontFamily, path }) => {
  const nameRecord = Buffer.from(fontFamily, 'utf16le').swap16();

  expect(readFileSync(path).includes(nameRecord)).toBe(true);
});
