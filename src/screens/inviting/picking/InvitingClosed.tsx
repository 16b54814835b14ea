import {useNavigation} from '@react-navigation/native';
import type {Problem} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {problemText} from '../../../utils/problemText';

export function InvitingClosed({problem}: {problem: Problem}): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const words =
    problem.code === 'not_organizer'
      ? {
          title: t('inviting.closed.hostOnlyTitle'),
          message: t('inviting.closed.hostOnlyMessage'),
        }
      : {
          title: problemText(problem),
          message: t('inviting.closed.overMessage'),
        };

  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="gone"
        action={{label: t('shared.goBack'), onPress: goBack}}
        {...words}
      />
    </ScrollView>
  );
}
