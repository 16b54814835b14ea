import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Platform, View} from 'react-native';
import {SearchField} from '../../components/forms/SearchField';
import {listWindow, pageScrolling} from '../../components/layout/pageScrolling';
import {useTabBarRoom} from '../../components/layout/useTabBarRoom';
import {Text} from '../../components/Text';
import {useClubsNear} from '../../hooks/clubs';
import {useWhereabouts} from '../../hooks/position';
import {useAppConfig} from '../../hooks/useAppConfig';
import {LocateButton} from '../shared/LocateButton';
import {Pending} from '../shared/Pending';
import {TabScreen} from '../shared/TabScreen';
import {usePullToRefresh} from '../shared/usePullToRefresh';
import {useRefreshOnFocus} from '../shared/useRefreshOnFocus';
import {ClubCard} from './list/ClubCard';
import {clubsToList, distanceText} from './list/listing';
import {NoClubs} from './list/NoClubs';

function LocationOffer({source}: {source: 'home' | 'country'}): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="caption" tone="quiet" className="grow basis-24">
        {t(`clubs.measuredFrom.${source}`)}
      </Text>
      <LocateButton source={source} />
    </View>
  );
}

export function ClubsScreen(): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const here = useWhereabouts();
  const config = useAppConfig();
  const clubs = useClubsNear(here);
  const rows = here && clubs.data && clubsToList(clubs.data.items, here, typed);
  useRefreshOnFocus('listClubs');

  return (
    <TabScreen title={t('shared.tabs.clubs')}>
      <FlatList
        {...pageScrolling}
        {...listWindow}
        {...usePullToRefresh()}
        automaticallyAdjustKeyboardInsets
        // Android has no such insets, so its keyboard would hide the last rows.
        keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
        data={rows}
        renderItem={({item}) => (
          <ClubCard club={item} distance={distanceText(here, item)} />
        )}
        contentContainerClassName="grow gap-3 px-gutter pt-4"
        contentContainerStyle={{paddingBottom: useTabBarRoom()}}
        ListHeaderComponent={
          <View className="gap-2">
            <SearchField
              label={t('clubs.search')}
              value={typed}
              onChangeText={setTyped}
              maxLength={100}
            />
            {here && here.source !== 'device' && (
              <LocationOffer source={here.source} />
            )}
          </View>
        }
        ListEmptyComponent={
          rows ? (
            <NoClubs
              isSearching={typed.trim() !== ''}
              onClearSearch={() => setTyped('')}
            />
          ) : (
            <Pending read={here ? clubs : config} />
          )
        }
      />
    </TabScreen>
  );
}
