import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatView } from '@/components/assistant/chat-view';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/navigation/types';

export function AskWhyScreen({ route }: ScreenProps<'AskWhy'>) {
  const { t } = useTranslation('assistant');
  const [threadId] = useState(randomUUID);
  return (
    <ChatView
      threadId={threadId}
      isNew
      initialQuestion={route.params.question}
      renderHeader={() => <ScreenHeader title={t('askWhy.action')} />}
    />
  );
}
