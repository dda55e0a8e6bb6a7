import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/states';
import { useDraft } from '@/hooks/use-draft';

import type { RenderHeader } from './assistant-header';
import { TranslationForm } from './translation-form';

const draftSchema = z.string();

export function TranslateView({ renderHeader }: { renderHeader: RenderHeader }) {
  const { t } = useTranslation(['assistant', 'common']);
  const [text = '', setText] = useDraft('assistant:translate', draftSchema);
  const clearButton = text !== '' && (
    <IconButton icon="close" label={t('common:actions.clear')} onPress={() => setText(undefined)} />
  );
  return (
    <TranslationForm
      header={renderHeader(clearButton)}
      label={t('translate.inputLabel')}
      placeholder={t('translate.placeholder')}
      text={text}
      onChangeText={setText}
      idleContent={
        <EmptyState
          isInline
          title={t('translate.emptyTitle')}
          message={t('translate.emptyMessage')}
        />
      }
    />
  );
}
