import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Input, Output, ReadName} from '@turnout/contract';
import {millisecondsInMinute} from 'date-fns/constants';
import type {Api} from '../../services/Api';
import {useServices} from '../useServices';
import {callAsUser} from './callAsUser';

export type Read<Name extends ReadName> = UseQueryResult<Output<Name>>;

type ReadOptions<Name extends ReadName> = Omit<
  UseQueryOptions<Output<Name>>,
  'queryKey' | 'queryFn'
>;

/** For reads that browsing makes by the dozen: never stored, and soon dropped. */
export const inPassing = {meta: {fleeting: true}, gcTime: millisecondsInMinute};

/** What was read, unless the server has since said that it is gone. */
export function unlessGone<Data>(read: UseQueryResult<Data>): Data | undefined {
  return read.error?.code === 'not_found' ? undefined : read.data;
}

export function readKey<Name extends ReadName>(
  name: Name,
  input: Input<Name>,
): [Name, Input<Name>] {
  return [name, input];
}

export function readQuery<Name extends ReadName>(
  api: Api,
  name: Name,
  input: Input<Name>,
): UseQueryOptions<Output<Name>> {
  return {
    queryKey: readKey(name, input),
    queryFn: ({signal}) => callAsUser(api, name, input, {signal}),
  };
}

export function useRead<Name extends ReadName>(
  name: Name,
  input: Input<Name>,
  options?: ReadOptions<Name>,
): Read<Name> {
  return useQuery({...readQuery(useServices().api, name, input), ...options});
}
