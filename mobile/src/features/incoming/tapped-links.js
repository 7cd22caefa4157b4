import { hasWebScheme } from '@engine';

import { finishSignIn, RETURN_ADDRESS } from '@/features/session/sign-in.service';
import { translate } from '@/i18n';
import { serverAddress } from '@/lib/server-address';
import { cameStraightBack } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

import { keepArrival } from './arrival.store';

const isOurSignInPage = (address) => address.startsWith(`${serverAddress()}/auth/`);

/** Our own scheme only brings the app forward, unless it ends a sign-in that we began. */
export function receiveTappedLink(address) {
  if (address.startsWith(RETURN_ADDRESS)) finishSignIn(address);
  if (!hasWebScheme(address)) return;
  if (cameStraightBack(address) || isOurSignInPage(address)) {
    showErrorToast(translate('intercept.cameBack'));
    return;
  }
  keepArrival({ link: address, source: 'browser' });
}
