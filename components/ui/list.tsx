import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './button';
import { QueryFallback, type QueryLike } from './query-state';
import { SkeletonRows } from './skeleton';
import { useRefreshControl } from './use-refresh-control';

interface ListQuery extends QueryLike {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** Supplies the loading, error and offline states, pull to refresh and paging. */
  query?: ListQuery;
  skeleton?: ReactNode;
  empty?: ReactNode;
  /** Scrolls with the rows and stays on screen in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualized list that fills a Screen with `scroll={false}`. */
export function List<Item>({
  query,
  skeleton,
  empty,
  header,
  footer,
  ...listProps
}: ListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(listProps.onRefresh ?? query?.refetch);
  const isPending = query !== undefined && query.data === undefined;

  const fetchNextPage = () => {
    if (query?.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage?.();
  };

  return (
    <View style={styles.container}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listProps.data?.length ? styles.content : styles.emptyContent}
        // By default FlashList scrolls past a row that is inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <>{isPending ? <QueryFallback query={query} skeleton={skeleton} /> : empty}</>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query?.isFetchingNextPage && <SkeletonRows count={1} />}
            {query?.isFetchNextPageError && (
              <Button
                variant="text"
                icon="refresh"
                label={t('actions.retry')}
                onPress={fetchNextPage}
              />
            )}
            {footer}
          </View>
        }
        onEndReached={query?.isFetchNextPageError ? undefined : fetchNextPage}
        onEndReachedThreshold={1}
        {...listProps}
        onRefresh={undefined}
        refreshControl={refreshControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the gutter so that its scroll indicator does not cover the rows.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  separator: { height: 10 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
