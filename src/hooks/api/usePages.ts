import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Input, List, Output, PagedName} from '@turnout/contract';
import {useServices} from '../useServices';
import {callAsUser} from './callAsUser';
import type {LiveUpdates} from './useLiveUpdates';
import {readKey} from './useRead';

/** A paged list, whose data is every item loaded so far. */
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

type ItemOf<Name extends PagedName> =
  Output<Name> extends List<infer Item> ? Item : never;

function allItems<Item>({pages}: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

export function usePages<Name extends PagedName>(
  name: Name,
  input: Input<Name> & {query: object},
  options?: LiveUpdates,
): Pages<ItemOf<Name>> {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [...readKey(name, input), 'pages'],
    queryFn: async ({pageParam, signal}) => {
      const query = {...input.query, cursor: pageParam || undefined};
      const page = await callAsUser(api, name, {...input, query}, {signal});
      return page as List<ItemOf<Name>>;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: allItems,
    ...options,
  });
}
