import type { Exercise } from './types';

import { AnnotatedText, type AnnotatedTextProps } from '@/components/chinese/annotated-text';
import { useIsNarrow, useIsVeryNarrow } from '@/hooks/use-is-narrow';
import { containsHan } from '@/utils/annotated-layout';
import { countCodePoints } from '@/utils/text';

const SIZES = {
  prompt: { size: 23, variant: 'prompt' },
  sentence: { size: 30 },
  passage: { size: 22 },
  option: { size: 24, variant: 'rowTitle' },
  tile: { size: 26, variant: 'rowTitle', align: 'center' },
  longTile: { size: 19, variant: 'rowTitle', align: 'center' },
  body: { size: 20, variant: 'bodyStrong' },
} as const satisfies Record<string, Partial<AnnotatedTextProps>>;

/** Smaller Chinese for a narrow line, which leaves more of the answers in view. */
const NARROW_SIZES: Partial<Record<keyof typeof SIZES, number>> = {
  prompt: 21,
  sentence: 26,
  tile: 22,
};

/** Half of a phone's width holds four large Chinese characters on one line. */
const MAX_LARGE_TILE_LENGTH = 4;

function hasLongTiles({ pairs = [] }: Exercise): boolean {
  return pairs
    .flatMap(({ left, right }) => [left, right])
    .some((text) => containsHan(text) && countCodePoints(text) > MAX_LARGE_TILE_LENGTH);
}

interface ExerciseTextProps extends Pick<AnnotatedTextProps, 'text' | 'color' | 'marks'> {
  exercise: Exercise;
  size?: keyof typeof SIZES;
  allowLookup?: boolean;
}

/** A string of `exercise`, with pinyin and word lookup unless the teacher has turned them off. */
export function ExerciseText({
  exercise,
  size = 'body',
  allowLookup,
  ...props
}: ExerciseTextProps) {
  const { annotations, hidePinyin, disableLookup } = exercise;
  const sizeName = size === 'tile' && hasLongTiles(exercise) ? 'longTile' : size;
  const narrowSize = useIsNarrow() ? NARROW_SIZES[sizeName] : undefined;
  const hasSmallLatin = useIsVeryNarrow() && size === 'tile';
  return (
    <AnnotatedText
      {...SIZES[sizeName]}
      size={narrowSize ?? SIZES[sizeName].size}
      {...(hasSmallLatin && { variant: 'captionStrong' })}
      {...props}
      words={Object.hasOwn(annotations, props.text) ? annotations[props.text] : undefined}
      showPinyin={hidePinyin ? false : undefined}
      allowLookup={Boolean(allowLookup) && !disableLookup}
    />
  );
}
