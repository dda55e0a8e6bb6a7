import type { components } from '@/services/api/schema';

import { containsHan } from './annotated-layout';

type ExerciseContent = components['schemas']['ExerciseContent'];
type ReadingOverride = components['schemas']['ReadingOverride'];

/** Returns each distinct string of `content` that has Chinese. Chips count as their sentence. */
export function listChineseTexts(content: ExerciseContent): string[] {
  const { dialogue } = content;
  const texts = [
    content.prompt,
    ...(content.answer?.orders ?? []).map((order) => order.join('')),
    content.audioText,
    content.referenceText,
    ...(content.options ?? []),
    ...(content.pairs ?? []).flatMap((pair) => [pair.left, pair.right]),
    content.scenario,
    dialogue?.studentRole,
    dialogue?.partnerRole,
    dialogue?.goal,
    dialogue?.openingLine,
    content.explanation,
  ];
  return [...new Set(texts)].filter((text): text is string => !!text && containsHan(text));
}

/** Sets the reading of one character, or returns it to automatic when `pinyin` is undefined. */
export function setReading(
  readings: ReadingOverride[],
  { text, index }: Omit<ReadingOverride, 'pinyin'>,
  pinyin: string | undefined,
): ReadingOverride[] {
  const others = readings.filter((reading) => reading.text !== text || reading.index !== index);
  return pinyin ? [...others, { text, index, pinyin }] : others;
}

/** Returns the readings of `after`, moved along with their characters where one string was edited. */
export function followEditedText(
  before: ExerciseContent,
  after: ExerciseContent,
): ReadingOverride[] | undefined {
  const textsBefore = listChineseTexts(before);
  const textsAfter = listChineseTexts(after);
  const editedText = textsAfter.find((text) => !textsBefore.includes(text));
  return after.readings?.flatMap((reading) => {
    if (!textsBefore.includes(reading.text) || textsAfter.includes(reading.text)) return [reading];
    const index = editedText ? findIndexAfterEdit(reading, editedText) : undefined;
    return editedText && index !== undefined ? [{ ...reading, text: editedText, index }] : [];
  });
}

/** A character survives an edit if everything before it, or everything after it, is unchanged. */
function findIndexAfterEdit({ text, index }: ReadingOverride, editedText: string) {
  const characters = Array.from(text);
  if (editedText.startsWith(characters.slice(0, index + 1).join(''))) return index;
  if (!editedText.endsWith(characters.slice(index).join(''))) return undefined;
  return index + Array.from(editedText).length - characters.length;
}
