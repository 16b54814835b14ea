import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {StackScreen} from '../../components/layout/StackScreen';
import {usePointEntries} from '../../hooks/progress/points';
import type {ScreenProps} from '../../navigation/routes';
import {PagedList} from '../shared/PagedList';
import {NoPointsYet} from './NoPointsYet';
import {PointEntryRow} from './PointEntryRow';

export function PointHistoryScreen({
  navigation,
}: ScreenProps<'PointHistory'>): ReactElement {
  const {t} = useTranslation();
  const pages = usePointEntries();

  return (
    <StackScreen
      title={t('progress.history.title')}
      glow="lime"
      scroll={false}
      onBack={navigation.goBack}>
      <PagedList
        pages={pages}
        rows={pages.data}
        empty={<NoPointsYet />}
        renderItem={({item}) => (
          <Card padding="rows">
            <PointEntryRow entry={item} />
          </Card>
        )}
      />
    </StackScreen>
  );
}
