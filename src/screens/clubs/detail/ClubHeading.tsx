import type {ClubDetail} from '@turnout/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubCrest} from '../../../components/artwork/ClubCrest';
import {Tag} from '../../../components/content/Tag';
import {BadgeIcon, CheckCircleIcon} from '../../../components/icons/icons';
import {Text} from '../../../components/Text';
import {useWhereabouts} from '../../../hooks/position';
import {joinFacts} from '../../../utils/format';
import {distanceText} from '../list/listing';

interface ClubHeadingProps {
  club: ClubDetail;
  /** Stands beside the crest, in place of the "Following" tag. */
  action: ReactNode;
}

export function ClubHeading({club, action}: ClubHeadingProps): ReactElement {
  const {t} = useTranslation();
  const distance = distanceText(useWhereabouts(), club);
  const followingTag = club.following && (
    <Tag
      fill="limeSoft"
      icon={CheckCircleIcon}
      label={t('clubs.following.label')}
    />
  );

  return (
    <View className="gap-1">
      <View className="-mt-14 mb-1 flex-row items-end justify-between">
        <View className="-ml-1 rounded-sheet border-4 border-page bg-card p-3">
          <ClubCrest club={club} size={64} />
        </View>
        {action || followingTag}
      </View>
      <Text role="heading" variant="title">
        {club.name}
      </Text>
      <Text tone="quiet">
        {joinFacts(distance, t('clubs.followers', {count: club.followerCount}))}
      </Text>
      {club.managing && (
        <Tag
          fill="violetSoft"
          icon={BadgeIcon}
          label={t('clubs.managing')}
          className="mt-1 self-start"
        />
      )}
    </View>
  );
}
