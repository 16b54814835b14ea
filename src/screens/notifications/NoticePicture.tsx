import type {Notification} from '@turnout/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  BellIcon,
  BlockIcon,
  BoltIcon,
  CancelIcon,
  CheckCircleIcon,
  CheckInIcon,
  ClockIcon,
  CupIcon,
  InviteIcon,
  MegaphoneIcon,
  PeopleIcon,
  TicketIcon,
} from '../../components/icons/icons';
import {IconTile} from '../../components/icons/IconTile';
import type {Look} from '../../components/icons/looks';
import {Avatar} from '../../components/people/Avatar';
import {kindOf, type NewsKind} from '../../utils/noticeText';

const SIZE = 48;

const tiles: Record<NewsKind, Pick<Look, 'icon' | 'fill'>> = {
  invite: {icon: InviteIcon, fill: 'violet'},
  invite_nudge: {icon: BellIcon, fill: 'violet'},
  invite_accepted: {icon: CheckCircleIcon, fill: 'lime'},
  club_event: {icon: PeopleIcon, fill: 'orange'},
  time: {icon: ClockIcon, fill: 'yellow'},
  cancelled: {icon: CancelIcon, fill: 'dangerSoft'},
  announcement: {icon: MegaphoneIcon, fill: 'sky'},
  removed: {icon: BlockIcon, fill: 'dangerSoft'},
  seat_given: {icon: TicketIcon, fill: 'lime'},
  reminder: {icon: CheckInIcon, fill: 'lime'},
  level_up: {icon: BoltIcon, fill: 'violet'},
  trophy: {icon: CupIcon, fill: 'yellow'},
};

/** The face of whoever the sentence names, or else what kind of news it is. */
export function NoticePicture({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const {icon, fill} = tiles[kindOf(notification)];
  if (!notification.actor || notification.type === 'event_changed') {
    return <IconTile icon={icon} fill={fill} size={SIZE} />;
  }
  return (
    <View>
      <Avatar avatarId={notification.actor.avatarId} size={SIZE} />
      <View className="absolute -bottom-1.5 -right-1.5 rounded-full border-2 border-card">
        <IconTile round icon={icon} fill={fill} size={22} />
      </View>
    </View>
  );
}
