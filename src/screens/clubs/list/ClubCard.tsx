import {useNavigation} from '@react-navigation/native';
import type {NearbyClub} from '@turnout/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubCrest} from '../../../components/artwork/ClubCrest';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {useFollowToggle} from '../../../hooks/clubs';
import {joinFacts} from '../../../utils/format';
import {WriteFailure} from '../../shared/WriteFailure';
import {FollowButton} from '../FollowButton';
import {NextEvent} from './NextEvent';

interface ClubCardProps {
  club: NearbyClub;
  distance: string | null;
}

export const ClubCard = memo(function ClubCard({
  club,
  distance,
}: ClubCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toggle = useFollowToggle(club);

  return (
    <Card padding="rows" className="gap-1">
      <View className="flex-row items-center gap-2">
        <InfoRow
          title={club.name}
          subtitle={joinFacts(
            distance,
            t('clubs.followers', {count: club.followerCount}),
          )}
          leading={<ClubCrest club={club} />}
          trailing={null}
          className="-ml-1 flex-1"
          onPress={() => navigation.navigate('Club', {clubId: club.id})}
        />
        <FollowButton size="small" club={club} toggle={toggle} />
      </View>
      <WriteFailure write={toggle} />
      {club.nextEvent && (
        <View className="pb-1.5">
          <NextEvent event={club.nextEvent} />
        </View>
      )}
    </Card>
  );
});
