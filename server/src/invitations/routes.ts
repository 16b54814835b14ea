import type {Routes} from '../http/Route';
import {listAnswers, nudgeInvitation, takeBackInvitation} from './answers';
import {openLink, previewLink} from './followLink';
import {
  acceptInvitation,
  declineInvitation,
  listMyInvitations,
} from './incoming';
import {invite} from './invite';
import {createLink, getLink, turnOffLink} from './ownLink';

export const invitationRoutes = {
  invite,
  listAnswers,
  listMyInvitations,
  acceptInvitation,
  declineInvitation,
  nudgeInvitation,
  takeBackInvitation,
  getLink,
  createLink,
  turnOffLink,
  previewLink,
  openLink,
} satisfies Partial<Routes>;
