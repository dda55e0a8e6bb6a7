import { useTranslation } from 'react-i18next';

import { DeletableRow } from '@/components/ui/deletable-row';
import { TOPIC_ILLUSTRATIONS } from '@/components/assistant/voice-topics';
import { IllustrationTile } from '@/components/ui/illustration';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useChatThreads, useDeleteThread } from '@/hooks/use-chat-threads';
import { useFormatters } from '@/hooks/use-formatters';
import type { ScreenProps } from '@/navigation/types';

export function ThreadHistoryScreen({ route, navigation }: ScreenProps<'ThreadHistory'>) {
  const { mode } = route.params;
  const { t } = useTranslation('assistant');
  const { formatDateTime } = useFormatters();
  const threads = useChatThreads(mode);
  const deleteThread = useDeleteThread();

  return (
    <Screen title={t(`history.${mode}.title`)} scroll={false}>
      <List
        query={threads}
        data={threads.data?.pages.flatMap((page) => page.items)}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item: { id, topic, title, updatedAt } }) => (
          <DeletableRow
            title={topic ? t(`voice.topics.${topic}`) : title}
            subtitle={formatDateTime(updatedAt)}
            leading={<IllustrationTile name={topic ? TOPIC_ILLUSTRATIONS[topic] : 'light-bulb'} />}
            onPress={() => navigation.navigate('Thread', { threadId: id, mode })}
            deletion={{
              title: t('history.deleteThread'),
              message: t(`history.${mode}.deleteMessage`),
            }}
            onDelete={() => deleteThread.mutate(id)}
          />
        )}
        empty={
          <EmptyState
            title={t(`history.${mode}.empty`)}
            action={{ label: t(`history.${mode}.start`), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
