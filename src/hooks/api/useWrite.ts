import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {
  endpoints,
  eventDetailSchema,
  type ApiError,
  type EventDetail,
  type Input,
  type Output,
  type ReadName,
  type WriteName,
} from '@turnout/contract';
import {createChannel} from '../../device/subscription';
import type {Api} from '../../services/Api';
import {queryClient} from '../../store/queryCache';
import {useServices} from '../useServices';
import {callAsUser} from './callAsUser';
import {withRequestId} from './requestIds';
import {readKey} from './useRead';

const doneWrites = createChannel<WriteName>();

/** Hears the name of each write that succeeds. */
export const onWriteDone = doneWrites.subscribe;

/** Marks reads as stale and refetches those on show: all, or the ones named. */
export function refreshReads(names?: ReadName[]): Promise<void> {
  const isAffected = (name: string): boolean =>
    names?.some(named => named === name) ?? name in endpoints;
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) => isAffected(String(queryKey[0])),
  });
}

function isEvent(name: WriteName, output: unknown): output is EventDetail {
  return output !== undefined && endpoints[name].response === eventDetailSchema;
}

/** Sends a write, and resolves once the screen can show its result. */
export async function sendWrite<Name extends WriteName>(
  api: Api,
  name: Name,
  input: Input<Name>,
  refreshes?: ReadName[],
): Promise<Output<Name>> {
  const output = await withRequestId(name, input, requestId =>
    callAsUser(api, name, input, {requestId}),
  ).catch((error: ApiError) => {
    // These refusals mean that the screen was out of date.
    if ([403, 404, 409].includes(error.status)) {
      void refreshReads(refreshes);
    }
    throw error;
  });

  doneWrites.emit(name);
  if (isEvent(name, output)) {
    queryClient.setQueryData(
      readKey('getEvent', {params: {id: output.id}}),
      output,
    );
    void refreshReads(refreshes);
  } else {
    await refreshReads(refreshes);
  }
  return output;
}

/** A mutation that takes `Variables` and sends the endpoint `Name`. */
export type Write<Name extends WriteName, Variables = void> = UseMutationResult<
  Output<Name>,
  ApiError,
  Variables
>;

/** A write whose variables are the request's body. */
export type BodyWrite<Name extends WriteName> = Write<
  Name,
  Input<Name> extends {body: infer Body} ? Body : never
>;

interface WriteOptions<Name extends WriteName, Variables> {
  /** The reads that it can change. Without this, all are refreshed. */
  refreshes?: ReadName[];
  /** Unlike the callbacks of `mutate`, these run even if the caller has gone. */
  onSuccess?(output: Output<Name>, variables: Variables): void;
  onError?(error: ApiError, variables: Variables): void;
}

export function useWrite<Name extends WriteName, Variables = void>(
  name: Name,
  toInput: (variables: Variables) => Input<Name>,
  {refreshes, ...callbacks}: WriteOptions<Name, Variables> = {},
): Write<Name, Variables> {
  const {api} = useServices();
  return useMutation({
    // A toggle that turns into its opposite drops its error, and Retry with it.
    mutationKey: [name],
    mutationFn: (variables: Variables) =>
      sendWrite(api, name, toInput(variables), refreshes),
    ...callbacks,
  });
}
