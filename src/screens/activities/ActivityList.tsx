import {useNavigation} from '@react-navigation/native';
import type {Activity} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useTabBarRoom} from '../../components/layout/useTabBarRoom';
import type {Pages} from '../../hooks/api/usePages';
import {PagedList} from '../shared/PagedList';
import {PastCard} from './PastCard';
import {UpcomingCard} from './UpcomingCard';

export function isLive({registration}: Activity): boolean {
  return registration?.state === 'checked_in';
}

interface ActivityListProps {
  when: 'upcoming' | 'past';
  activities: Pages<Activity>;
  /** Holds the live activities, which the rows therefore leave out. */
  header: ReactElement;
}

export function ActivityList({
  when,
  activities,
  header,
}: ActivityListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPast = when === 'past';
  const Row = isPast ? PastCard : UpcomingCard;

  return (
    <PagedList
      pages={activities}
      rows={activities.data?.filter(each => isPast || !isLive(each))}
      keyExtractor={({event}) => event.id}
      renderItem={({item}) => <Row activity={item} />}
      // These cards are tall: four fill the screen.
      initialNumToRender={4}
      ListHeaderComponent={header}
      contentContainerStyle={{paddingBottom: useTabBarRoom()}}
      empty={
        <EmptyState
          illustration="activities"
          title={t(`activities.empty.${when}.title`)}
          message={t(`activities.empty.${when}.message`)}
          action={{
            label: t('activities.explore'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
          }}
        />
      }
    />
  );
}
