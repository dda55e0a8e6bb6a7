import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/services/api/client';

const NEUTRAL_TONE = '5';

/** Returns a function that names a sound inside a sentence: "tone 2", "zh-" or "-ang". */
export function useSoundLabel() {
  const { t } = useTranslation('practice');
  return ({ kind, value }: Schemas['PracticeSound']): string => {
    if (kind === 'initial') return `${value}-`;
    if (kind === 'final') return `-${value}`;
    return value === NEUTRAL_TONE ? t('sounds.neutralTone') : t('sounds.tone', { tone: value });
  };
}
