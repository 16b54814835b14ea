import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import type {ApiError} from '@turnout/contract';
import {useEffect, useEffectEvent} from 'react';
import {useOpenLink} from '../../../hooks/inviting/links';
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
  const isFocused = useIsFocused();
  const {mutate, data, error, isPending} = useOpenLink();

  const follow = (): void =>
    mutate(
      {code},
      {onError: refusal => isVerdict(refusal) && forgetInviteLink(code)},
    );
  const followIfUnanswered = useEffectEvent(() => {
    if (!data && !isPending && !isVerdict(error)) {
      follow();
    }
  });

  useEffect(() => {
    if (!isOffline) {
      followIfUnanswered();
    }
  }, [isOffline]);

  useEffect(() => {
    // A screen that has opened over this one must not be the one replaced.
    if (data && isFocused) {
      navigation.dispatch(
        StackActions.replace('Event', {eventId: data.eventId}),
      );
    }
  }, [data, isFocused, navigation]);

  // Going on or back removes the screen. A 401 or a restart does not.
  useEffect(
    () => navigation.addListener('beforeRemove', () => forgetInviteLink(code)),
    [navigation, code],
  );

  return {error, awaitsNetwork: isOffline && !isVerdict(error), retry: follow};
}
