import {i18n} from '../../../../translations';
import {goingText, spotsText} from '../../../utils/seatText';
import type {OpenInvitation} from './useReply';

/** The chance of a seat: one's place in line, the spots left, or who is going. */
export function seatNote({event, waitingPlace}: OpenInvitation): string {
  return waitingPlace === null
    ? (spotsText(event) ?? goingText(event))
    : i18n.t('inviting.reply.waitingPlace', {place: waitingPlace});
}
