import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/services/api/client';

const NEUTRAL_TONE = '5';

/** Returns a function that names a sound: "tone 2", "zh-" or "-ang". */
export function useSoundLabel({ startsSentence = false } = {}) {
  const { t } = useTranslation('practice');
  return ({ kind, value }: Schemas['PracticeSound']): string => {
    if (kind === 'initial') return `${value}-`;
    if (kind === 'final') return `-${value}`;
    const label =
      value === NEUTRAL_TONE ? t('sounds.neutralTone') : t('sounds.tone', { tone: value });
    return startsSentence ? label.charAt(0).toUpperCase() + label.slice(1) : label;
  };
}
