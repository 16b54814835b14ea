import {StackActions, useNavigation} from '@react-navigation/native';
import type {ApiError} from '@turnout/contract';
import {useEffect, useEffectEvent} from 'react';
import {useOpenLink} from '../../../hooks/inviteLinks';
import {useIsOffline} from '../../../store/connection';
import {forgetInviteLink} from '../../../store/pendingLink';

/** Whether the server judged the link itself, so that asking again is no use. */
export function isVerdict(error: ApiError | null): boolean {
  return error !== null && [403, 404, 409, 422].includes(error.status);
}

interface FollowedLink {
  error: ApiError | null;
  awaitsNetwork: boolean;
  retry(): void;
}

/** Opens a link as soon as the server can be reached, and goes on to its event. */
export function useFollowLink(code: string): FollowedLink {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {mutate, error} = useOpenLink();

  const follow = (): void =>
    mutate(code, {
      onSuccess: ({eventId}) =>
        navigation.dispatch(StackActions.replace('Event', {eventId})),
      onError: refusal => isVerdict(refusal) && forgetInviteLink(code),
    });
  const followUnlessJudged = useEffectEvent(() => isVerdict(error) || follow());

  useEffect(() => {
    if (!isOffline) {
      followUnlessJudged();
    }
  }, [isOffline]);

  // Going on or back removes the screen. A 401 or a restart does not.
  useEffect(
    () => navigation.addListener('beforeRemove', () => forgetInviteLink(code)),
    [navigation, code],
  );

  return {error, awaitsNetwork: isOffline && !isVerdict(error), retry: follow};
}
