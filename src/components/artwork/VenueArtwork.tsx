import type {VenueType} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import ClubGround from '../../assets/venues/club-ground.svg';
import Hall from '../../assets/venues/hall.svg';
import Park from '../../assets/venues/park.svg';
import StreetPitch from '../../assets/venues/street-pitch.svg';
import {venueGrounds} from '../../theme/artColors';
import {Gradient} from './Gradient';

const pictures = {
  street_pitch: StreetPitch,
  club_ground: ClubGround,
  park: Park,
  hall: Hall,
};

/** Fills its parent, cropping the scene as needed. */
export function VenueArtwork({type}: {type: VenueType}): ReactElement {
  const Picture = pictures[type];

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Gradient {...venueGrounds[type]} />
      <View className="flex-1">
        <Picture
          width="100%"
          height="100%"
          preserveAspectRatio="xMidYMid slice"
        />
      </View>
    </View>
  );
}
