import type {Person} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tappable} from '../../../components/buttons/Tappable';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {firstName, joinFacts} from '../../../utils/format';
import {PersonSheet} from '../../people/PersonSheet';

interface InvitedByProps {
  sender: Person;
  note: string | null;
}

/** Opens the sender's card, which is the way to stop unwanted invitations. */
export function InvitedBy({sender, note}: InvitedByProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = firstName(sender.displayName);

  return (
    <>
      <Tappable
        className="-my-2 min-h-touch flex-row items-center gap-2 rounded-field"
        onPress={() => setOpen(true)}>
        <Avatar avatarId={sender.avatarId} size={26} />
        <Text variant="caption" tone="quiet" className="flex-1">
          {joinFacts(t('inviting.reply.invitedYou', {name}), note)}
        </Text>
      </Tappable>
      <PersonSheet
        person={isOpen ? sender : null}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
