import { useTranslation } from 'react-i18next';

import { TranslationCard } from '@/components/assistant/translation-card';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/navigation/types';

export function TranslationDetailScreen({ route }: ScreenProps<'TranslationDetail'>) {
  const { t } = useTranslation('assistant');
  const { translation } = route.params;
  return (
    <Screen title={t('translate.detailTitle')}>
      {translation.sourceText !== translation.result && (
        <Card tone="panel">
          <Text selectable>{translation.sourceText}</Text>
        </Card>
      )}
      <TranslationCard translation={translation} />
    </Screen>
  );
}
