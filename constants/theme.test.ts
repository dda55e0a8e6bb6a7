import { onPrimaryPalette, palettes, toneColorNames, type ColorName } from './theme';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const PAGE_COLORS = ['background', 'surface', 'panel'] as const;
const TEXT_COLORS = ['text', 'textSecondary', 'link', 'success', 'warning', 'danger'] as const;

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ['onPrimary', 'primary'],
  ['inverseText', 'inverseSurface'],
  ['text', 'selected'],
  ['textSecondary', 'selected'],
];
for (const text of TEXT_COLORS) for (const page of PAGE_COLORS) TEXT_PAIRS.push([text, page]);
for (const { text, background } of Object.values(toneColorNames)) {
  TEXT_PAIRS.push([text, background], ['text', background], ['textSecondary', background]);
}

describe.each(Object.entries(palettes))('%s palette', (_, colors) => {
  it('gives text a contrast of at least 4.5', () => {
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  });

  it('gives outlines a contrast of at least 3', () => {
    expect(PAGE_COLORS.filter((page) => computeContrast(colors.outline, colors[page]) < 3)).toEqual(
      [],
    );
  });
});

it.each(['text', 'textSecondary', 'link'] as const)(
  'keeps %s readable on a primary surface',
  (name) => {
    expect(computeContrast(onPrimaryPalette[name], onPrimaryPalette.primary)).toBeGreaterThan(4.5);
  },
);
