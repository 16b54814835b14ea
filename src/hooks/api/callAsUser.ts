import {
  ApiError,
  refuse,
  type EndpointName,
  type Input,
  type Output,
} from '@turnout/contract';
import type {Api, CallOptions} from '../../services/Api';
import {useConnection} from '../../store/connection';
import {setSessionToken, useSession} from '../../store/session';

/** Calls with the session's token, and acts on what a failure says of either. */
export async function callAsUser<Name extends EndpointName>(
  api: Api,
  name: Name,
  input: Input<Name>,
  options?: CallOptions,
): Promise<Output<Name>> {
  const {token} = useSession.getState();
  const isSameSession = (): boolean => useSession.getState().token === token;
  try {
    const output = await api.call(name, input, {...options, token});
    useConnection.setState({serverAnswers: true});
    // A late answer must not reach the next person's cache.
    return isSameSession() ? output : refuse('signed_out');
  } catch (error) {
    if (error instanceof ApiError) {
      // A slow server is not a lost one, and its Retry must stay enabled.
      if (error.code !== 'timed_out') {
        const isRefusal = error.status >= 400 && error.status < 500;
        useConnection.setState({serverAnswers: isRefusal});
      }
      if (error.code === 'signed_out' && isSameSession()) {
        setSessionToken(null);
      }
    }
    throw error;
  }
}
