import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';

import Start from './index';

/** Where the sign-in page returns to. In the web build it is a popup, which hands back and closes. */
export default function SignedIn() {
  const [isPopup] = useState(() => maybeCompleteAuthSession().type === 'success');
  return isPopup ? null : <Start />;
}
