import { useTranslation } from 'react-i18next';

import { CopyableText } from './copyable-text';

import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { translateRefusal } from '@/services/sync/refusals';
import type { Refusal } from '@/services/sync/sync-state';

/** Why the server refused a piece of work, and the text that the user had written in it. */
export function RefusalDetails({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation('homework');
  return (
    <>
      <Notice
        tone="danger"
        pose="sad"
        title={t('refused.notSent', { title: refusal.title })}
        message={translateRefusal(refusal)}
      />
      {refusal.userTexts.length > 0 && <SectionLabel label={t('refused.yourText')} />}
      {refusal.userTexts.map((text) => (
        <CopyableText key={text} text={text} />
      ))}
    </>
  );
}
