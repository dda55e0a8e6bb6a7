import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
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
      <Text selectable style={styles.text}>
        {text}
      </Text>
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

const styles = StyleSheet.create({ text: { fontSize: 18, lineHeight: 28 } });
