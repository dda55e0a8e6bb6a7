import { useTranslation } from 'react-i18next';

import { useSoundLabel } from '@/components/practice/use-sound-label';
import type { Schemas } from '@/services/api/client';

/** Returns a function that names a finding and says where or how it happened. */
export function useFindingText() {
  const { t } = useTranslation(['insights', 'marking']);
  const getSoundLabel = useSoundLabel();
  const getTitleLabel = useSoundLabel({ startsSentence: true });
  return ({ kind, expected, heard = '', pinyin, words }: Schemas['ClassFinding']) => {
    if (kind === 'word') return { title: `${expected} ${pinyin}` };
    if (kind === 'category') {
      return { title: t(`marking:categories.${expected as Schemas['CorrectionCategory']}`) };
    }
    const sounds = {
      expected: getTitleLabel({ kind, value: expected }),
      heard: getSoundLabel({ kind, value: heard }),
    };
    return { title: t('class.confusion', sounds), detail: words.join(' ') };
  };
}
