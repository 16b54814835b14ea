import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {MapIcon} from '../../components/icons/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {EnterCodeButton} from './EnterCodeButton';
import {LinkRefusal} from './opening/LinkRefusal';
import {isVerdict, useFollowLink} from './opening/useFollowLink';

export function InviteLinkScreen(
  props: ScreenProps<'InviteLink'>,
): ReactElement {
  // A second link can arrive while this one shows, and must start afresh.
  return <OpeningLink key={props.route.params.code} {...props} />;
}

function OpeningLink({
  route,
  navigation,
}: ScreenProps<'InviteLink'>): ReactElement {
  const {t} = useTranslation();
  const {error, awaitsNetwork, retry} = useFollowLink(route.params.code);
  const waysOn = (
    <>
      <Button
        icon={MapIcon}
        label={t('inviting.opening.explore')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Map'})}
      />
      <EnterCodeButton
        size="regular"
        variant="outline"
        onOpened={eventId => navigation.replace('Event', {eventId})}
      />
    </>
  );

  return (
    <StackScreen
      title={t('inviting.opening.title')}
      onBack={navigation.goBack}
      glow="violet"
      footer={isVerdict(error) && waysOn}>
      {error && !awaitsNetwork ? (
        <LinkRefusal error={error} onRetry={retry} />
      ) : (
        <EmptyState
          illustration="invitations"
          title={t(
            awaitsNetwork
              ? 'inviting.opening.offlineTitle'
              : 'inviting.opening.busy',
          )}
          message={
            awaitsNetwork ? t('inviting.opening.offlineMessage') : undefined
          }
        />
      )}
    </StackScreen>
  );
}
