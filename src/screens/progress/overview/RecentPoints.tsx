import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {usePointEntries} from '../../../hooks/progress/points';
import {Pending} from '../../shared/Pending';
import {NoPointsYet} from '../NoPointsYet';
import {PointEntryRow} from '../PointEntryRow';

const SHOWN = 3;

export function RecentPoints(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const pages = usePointEntries();
  const latest = pages.data?.slice(0, SHOWN);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigate('PointHistory'),
  };

  return (
    <>
      <SectionHeader
        title={t('progress.history.title')}
        action={latest?.length ? seeAll : undefined}
        className="-mb-2 -mt-1 min-h-touch"
      />
      {latest ? (
        <Card padding="rows">
          {latest.map(entry => (
            <PointEntryRow key={entry.id} entry={entry} />
          ))}
          {latest.length === 0 && <NoPointsYet compact />}
        </Card>
      ) : (
        <Pending compact read={pages} />
      )}
    </>
  );
}
