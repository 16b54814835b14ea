import {totalPoints} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/showToast';
import {useActivities} from '../../hooks/activities';
import {useAwaitPayout} from '../../hooks/event/useAwaitPayout';
import {useIsInFront} from '../../hooks/useIsInFront';
import {useMe} from '../../hooks/useMe';
import type {TabScreenProps} from '../../navigation/routes';
import {Cheer} from '../event/parts/Cheer';
import {InvitationList} from '../inviting/InvitationList';
import {TabScreen} from '../shared/TabScreen';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';
import {ActivitiesHeader, listNames} from './ActivitiesHeader';
import {ActivityList, isLive} from './ActivityList';

export function ActivitiesScreen({
  route,
  navigation,
}: TabScreenProps<'Activities'>): ReactElement {
  const {t} = useTranslation();
  const isInFront = useIsInFront();
  const points = totalPoints(useMe());
  const upcoming = useActivities('upcoming');
  const past = useActivities('past');
  const all = [...(upcoming.data ?? []), ...(past.data ?? [])];
  useAwaitPayout(all.map(({event}) => event));
  useRefreshOnFocus('listActivities');

  const shown =
    listNames.find(name => name === route.params?.show) ?? 'upcoming';
  const live = upcoming.data?.filter(isLive);
  const header = (
    <ActivitiesHeader
      live={live ?? []}
      hasNoPlans={upcoming.data?.length === 0}
      shown={shown}
      onShow={show => navigation.setParams({show})}
    />
  );

  return (
    <TabScreen title={t('activities.title')}>
      {shown === 'invitations' ? (
        <InvitationList header={header} />
      ) : (
        <ActivityList
          when={shown}
          activities={{upcoming, past}[shown]}
          header={header}
        />
      )}
      {isInFront && live && (
        <>
          <Cheer score={live.length} />
          <Cheer
            score={points}
            onRise={count =>
              showToast({title: t('activities.earned', {count})})
            }
          />
        </>
      )}
    </TabScreen>
  );
}
