import { useDebouncedValue } from './use-debounced-value';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 100;

/** Returns what to search for once typing pauses, within the length that the server accepts. */
export function useSearchText(text: string): string {
  const search = Array.from(text.trim()).slice(0, MAX_SEARCH_LENGTH).join('');
  return useDebouncedValue(search, SEARCH_DELAY_MS);
}
