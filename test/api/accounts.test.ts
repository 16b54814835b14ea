import {onEachBackend} from '../support/onEachBackend';
import {deletion} from './accounts/deletion';
import {passwordReset} from './accounts/passwordReset';
import {profile} from './accounts/profile';
import {requests} from './accounts/requests';
import {signingIn} from './accounts/signingIn';

onEachBackend({
  'signing in': signingIn,
  'password reset': passwordReset,
  profile,
  deletion,
  requests,
});
