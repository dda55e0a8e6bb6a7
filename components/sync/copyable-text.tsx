import { useTranslation } from 'react-i18next';

import { LearnerText } from '@/components/feedback/corrected-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDevice } from '@/contexts/device-context';
import { showErrorToast, showToast } from '@/services/toast';

export function CopyableText({ text }: { text: string }) {
  const { t } = useTranslation(['homework', 'common']);
  const { clipboard } = useDevice();

  function copyText() {
    clipboard.setText(text).then(() => showToast(t('common:copied')), showErrorToast);
  }

  return (
    <Card tone="panel">
      <LearnerText text={text} />
      <Button
        label={t('refused.copy')}
        icon="copy-outline"
        variant="secondary"
        size="small"
        onPress={copyText}
      />
    </Card>
  );
}
