import type {NearbyClub} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FollowToggle} from '../../hooks/clubs';
import {WriteButton} from '../shared/WriteButton';

const variants = {
  follow: 'primary',
  following: 'limeSoft',
  unfollow: 'outline',
} as const;

interface FollowButtonProps {
  club: Pick<NearbyClub, 'name' | 'following'>;
  toggle: FollowToggle;
  size: 'small' | 'regular';
}

/** The small button doubles as the mark of a followed club. */
export function FollowButton({
  club: {name, following},
  toggle,
  size,
}: FollowButtonProps): ReactElement {
  const {t} = useTranslation();
  const onceFollowed = size === 'small' ? 'following' : 'unfollow';
  const face = following ? onceFollowed : 'follow';

  return (
    <WriteButton
      size={size}
      variant={variants[face]}
      label={t(`clubs.${face}.label`)}
      aria-label={t(`clubs.${face}.named`, {name})}
      loading={toggle.isPending}
      onPress={toggle.mutate}
    />
  );
}
