import { getFormatters, type Formatters } from '@/services/formatters';

import { useLanguage } from './use-language';

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
