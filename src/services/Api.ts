import type {EndpointName, Input, Output} from '@turnout/contract';

export interface CallOptions {
  token?: string | null;
  /** A write that is sent again under the same id happens once. */
  requestId?: string;
  signal?: AbortSignal;
}

/** Every endpoint of the contract. A call that fails throws an `ApiError`. */
export interface Api {
  call<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Promise<Output<Name>>;
}
