import { getLinkingURL } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState } from 'react';

import { finishSignIn } from '@/features/session/sign-in.service';

import Start from './index';

const handBackToOpener = () =>
  window.opener?.closed === false && maybeCompleteAuthSession().type === 'success';

/** Where the web build's sign-in popup returns to. With the app's tab gone, it becomes the app. */
export default function SignedIn() {
  const [address] = useState(getLinkingURL);
  const [isHandedBack] = useState(handBackToOpener);
  useEffect(() => {
    if (!isHandedBack) finishSignIn(address);
  }, [address, isHandedBack]);
  return isHandedBack ? null : <Start />;
}
