import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { PagedQuery } from '../../api/hooks';
import { makeStyles } from '../../theme';
import { Column } from './Layout';
import { usePageStyle } from './Screen';
import { ErrorState, LoadingState, QueryView } from '../feedback/States';
import { useRefreshControl } from './useRefreshControl';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Scrolls with the list: the page's title, filters. */
  header?: ReactNode;
  empty: ReactElement;
  /** No gap between rows, for `ruled` ones. */
  ruled?: boolean;
  /** What a pull refreshes, if it is more than the list. */
  onRefresh?: () => unknown;
}

/** A server list with all its states. It scrolls, so it goes in a `<Screen scroll={false}>`. */
export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  header,
  empty,
  ruled,
  onRefresh,
}: Props<Item>): ReactElement {
  const page = usePageStyle();
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage();
  };
  return (
    <FlatList
      data={query.data ?? []}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      contentContainerStyle={[page, ruled && !!query.data?.length && styles.ruled]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      ListHeaderComponent={header ? <Column>{header}</Column> : undefined}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <ErrorState compact error={query.error} onRetry={query.fetchNextPage} />
        ) : query.hasNextPage ? (
          <LoadingState compact />
        ) : undefined
      }
    />
  );
}

const useStyles = makeStyles(() => ({ ruled: { gap: 0 } }));
