import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { useTranslation } from '../../i18n';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../feedback/Notice';
import { QueryView } from '../feedback/States';

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Gives each row its own key. */
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
}

/** The button that loads a list's next page, if it has one. */
export function ShowMore({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={query.isFetchNextPageError && query.error} />
      {query.hasNextPage && (
        <Button
          small
          variant="secondary"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** A server list as one part of a page. Unlike `PagedList`, it does not scroll by itself. */
export function PagedItems<Item>({ query, renderItem, empty }: Props<Item>): ReactElement {
  return (
    <QueryView compact query={query}>
      {(items) => (
        <>
          {items.length === 0 ? empty : items.map(renderItem)}
          <ShowMore query={query} />
        </>
      )}
    </QueryView>
  );
}
