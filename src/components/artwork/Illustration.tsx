import type {ReactElement} from 'react';
import {View} from 'react-native';
import activities from '../../assets/illustrations/activities.svg';
import gone from '../../assets/illustrations/gone.svg';
import invitations from '../../assets/illustrations/invitations.svg';
import notifications from '../../assets/illustrations/notifications.svg';
import offline from '../../assets/illustrations/offline.svg';
import places from '../../assets/illustrations/places.svg';
import search from '../../assets/illustrations/search.svg';

const pictures = {
  activities,
  gone,
  invitations,
  notifications,
  offline,
  places,
  search,
};

export type IllustrationName = keyof typeof pictures;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

export function Illustration({name, width}: IllustrationProps): ReactElement {
  const Picture = pictures[name];

  return (
    <View aria-hidden>
      <Picture width={width} height={width * 0.8} />
    </View>
  );
}
