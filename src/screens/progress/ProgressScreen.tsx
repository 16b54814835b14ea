import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView} from 'react-native';
import {pageScrolling} from '../../components/layout/pageScrolling';
import {useTabBarRoom} from '../../components/layout/useTabBarRoom';
import {useProgressQuery} from '../../hooks/progress/points';
import {Pending} from '../shared/Pending';
import {TabScreen} from '../shared/TabScreen';
import {usePullToRefresh} from '../shared/usePullToRefresh';
import {ActiveWeeks} from './overview/ActiveWeeks';
import {HowPointsWork} from './overview/HowPointsWork';
import {LevelCard} from './overview/LevelCard';
import {PointTotalCards} from './overview/PointTotalCards';
import {RecentPoints} from './overview/RecentPoints';
import {RewardList} from './rewards/RewardList';
import {CabinetCard} from './trophies/CabinetCard';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const read = useProgressQuery();
  const progress = read.data;

  return (
    <TabScreen title={t('shared.tabs.progress')}>
      <ScrollView
        {...pageScrolling}
        refreshControl={<RefreshControl {...usePullToRefresh()} />}
        contentContainerStyle={{paddingBottom: useTabBarRoom()}}
        contentContainerClassName="grow gap-3 px-gutter pt-4">
        {progress ? (
          <>
            <LevelCard totals={progress} />
            <PointTotalCards totals={progress} />
            <CabinetCard trophies={progress.trophies} />
            <RewardList rewards={progress.rewards} next={progress.nextReward} />
            <ActiveWeeks />
            <RecentPoints />
            <HowPointsWork />
          </>
        ) : (
          <Pending read={read} />
        )}
      </ScrollView>
    </TabScreen>
  );
}
