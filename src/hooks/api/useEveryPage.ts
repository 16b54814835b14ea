import {useEffect} from 'react';
import type {Pages} from './usePages';

/** Loads a list to its end, for when its items are counted or grouped. */
export function useEveryPage<Item>(pages: Pages<Item>): Pages<Item> {
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = pages;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage({cancelRefetch: false});
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return pages;
}
