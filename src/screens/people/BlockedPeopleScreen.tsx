import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/content/Card';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';
import {Text} from '../../components/Text';
import {useBlockedPeople} from '../../hooks/people';
import type {ScreenProps} from '../../navigation/routes';
import {PagedList} from '../shared/PagedList';
import {UnblockRow} from './UnblockRow';

export function BlockedPeopleScreen({
  navigation,
}: ScreenProps<'BlockedPeople'>): ReactElement {
  const {t} = useTranslation();
  const blocked = useBlockedPeople();

  return (
    <StackScreen
      title={t('people.blocked.title')}
      onBack={navigation.goBack}
      glow="violet"
      scroll={false}>
      <PagedList
        pages={blocked}
        rows={blocked.data}
        ListHeaderComponent={
          blocked.data?.length ? (
            <Text tone="quiet">{t('people.blocked.message')}</Text>
          ) : null
        }
        renderItem={({item}) => (
          <Card padding="rows">
            <UnblockRow person={item} />
          </Card>
        )}
        empty={
          <EmptyState
            illustration="search"
            title={t('people.blocked.emptyTitle')}
            message={t('people.blocked.emptyMessage')}
            action={{label: t('shared.goBack'), onPress: navigation.goBack}}
          />
        }
      />
    </StackScreen>
  );
}
