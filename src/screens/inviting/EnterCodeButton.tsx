import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/buttons/Button';
import {TicketIcon} from '../../components/icons/icons';
import {EnterCodeSheet} from './EnterCodeSheet';

interface EnterCodeButtonProps extends Pick<
  ButtonProps,
  'size' | 'variant' | 'className'
> {
  /** In place of opening the event over the current screen. */
  onOpened?(eventId: string): void;
}

export function EnterCodeButton({
  onOpened,
  ...look
}: EnterCodeButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Button
        size="small"
        variant="soft"
        icon={TicketIcon}
        label={t('inviting.code.enter')}
        onPress={() => setOpen(true)}
        {...look}
      />
      <EnterCodeSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        onOpened={
          onOpened ?? (eventId => navigation.navigate('Event', {eventId}))
        }
      />
    </>
  );
}
