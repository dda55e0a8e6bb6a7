import { useTranslation } from 'react-i18next';

import type { Language } from '@/constants/languages';
import { resolveLanguage } from '@/services/i18n';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
