import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Input, Output, ReadName} from '@turnout/contract';
import type {Api} from '../../services/Api';
import {useServices} from '../useServices';
import {callAsUser} from './callAsUser';

export type Read<Name extends ReadName> = UseQueryResult<Output<Name>>;

export type ReadOptions<Name extends ReadName> = Omit<
  UseQueryOptions<Output<Name>>,
  'queryKey' | 'queryFn'
>;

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
