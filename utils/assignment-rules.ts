import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export const MAX_ASSIGNMENT_EXERCISES = 100;
export const MAX_TITLE_LENGTH = 120;
export const MAX_CLASS_NAME_LENGTH = 80;
export const MAX_DRAFT_WORDS = 200;

/** One week from `now`, at 18:00 local time. */
export function getDefaultDueDate(now: Date): Date {
  return set(addDays(now, 7), { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 });
}

/** Makes a title from the first line of `text`. */
export function deriveTitle(text: string): string {
  const [firstLine = ''] = text.trim().split('\n');
  const codePoints = [...firstLine.trim()];
  return codePoints.length > 40 ? `${codePoints.slice(0, 39).join('')}…` : codePoints.join('');
}
