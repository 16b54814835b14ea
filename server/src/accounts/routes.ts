import type {Routes} from '../http/Route';
import {getConfig} from './appConfig';
import {resendConfirmation} from './confirmation';
import {deleteAccount} from './deleteAccount';
import {changePassword} from './passwords';
import {findPostalCode} from './postalCodes';
import {getMe, updateMe} from './profile';
import {requestReset, resetPassword} from './resetPassword';
import {signOut} from './sessions';
import {signIn} from './signIn';
import {signUp} from './signUp';

export const accountRoutes = {
  getConfig,
  signUp,
  signIn,
  signOut,
  requestReset,
  resetPassword,
  changePassword,
  getMe,
  updateMe,
  deleteMe: deleteAccount,
  resendConfirmation,
  findPostalCode,
} satisfies Partial<Routes>;
