import type {ReactElement} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {SkeletonList} from '../../components/feedback/SkeletonList';
import {listWindow, pageScrolling} from '../../components/layout/pageScrolling';
import type {Pages} from '../../hooks/api/usePages';
import {Pending} from './Pending';
import {usePullToRefresh} from './usePullToRefresh';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  pages: Pages<unknown>;
  /** The rows to draw: the pages' items, or rows made from them. */
  rows: Item[] | undefined;
  empty: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
}

/** A list with all its states, which loads the next page near its end. */
export function PagedList<Item>({
  pages,
  rows,
  empty,
  footer,
  ...list
}: PagedListProps<Item>): ReactElement {
  const {hasNextPage, isFetchNextPageError, fetchNextPage, error} = pages;
  const nextPage = isFetchNextPageError ? (
    <Pending compact read={{error, refetch: fetchNextPage}} />
  ) : (
    <SkeletonList count={1} />
  );

  return (
    <FlatList
      {...pageScrolling}
      {...listWindow}
      {...usePullToRefresh()}
      data={rows}
      contentContainerClassName="grow gap-3 px-gutter pb-6 pt-4"
      ListEmptyComponent={rows ? empty : <Pending read={pages} />}
      ListFooterComponent={hasNextPage ? nextPage : footer}
      onEndReached={() =>
        hasNextPage && fetchNextPage({cancelRefetch: !pages.isFetchingNextPage})
      }
      {...list}
    />
  );
}
