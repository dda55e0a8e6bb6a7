import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { List } from '@/components/ui/list';
import { QueryFallback } from '@/components/ui/query-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { useThreadMessages } from '@/hooks/use-chat-threads';
import type { Schemas } from '@/services/api/client';

type Message = Schemas['ChatMessage'];

interface MessageListProps {
  thread: ReturnType<typeof useThreadMessages>;
  renderMessage: (message: Message) => ReactElement;
  /** The turn that is not stored yet. The list follows it while it grows. */
  pendingTurn?: ReactNode;
}

/** Opens at the newest message and loads older ones at the top. */
export function MessageList({ thread, renderMessage, pendingTurn }: MessageListProps) {
  const { query, messages } = thread;
  const list = useRef<FlashListRef<Message>>(null);
  // The list follows its end until the user scrolls, and again from the next turn.
  const isFollowing = useRef(true);
  const newestId = messages.at(-1)?.id;
  const hasPendingTurn = !!pendingTurn;
  useEffect(() => {
    isFollowing.current = true;
    if (newestId) list.current?.scrollToEnd({ animated: false });
  }, [newestId, hasPendingTurn]);

  if (query.isEnabled && !query.data) return <QueryFallback query={query} />;
  return (
    <List
      ref={list}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item }) => renderMessage(item)}
      maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.2 }}
      onStartReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      onScrollBeginDrag={() => (isFollowing.current = false)}
      onContentSizeChange={() => {
        if (isFollowing.current)
          list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }}
      header={query.hasNextPage && <SkeletonRows count={1} />}
      footer={pendingTurn}
    />
  );
}
