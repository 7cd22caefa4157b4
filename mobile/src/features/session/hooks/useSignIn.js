import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { serverAddress } from '@/lib/server-address';
import { onPopupReturn } from '@/lib/system-browser';

import { useSession } from '../session.store';
import { finishSignIn, RETURN_ADDRESS, startSignIn, useSignInStatus } from '../sign-in.service';

/** `problem` is null, or a key under `signIn.problems`. */
export function useSignIn() {
  const language = useLanguage();
  const wasRefused = useSession((session) => session.wasRefused);
  const { isBusy, problem } = useSignInStatus();

  const server = serverAddress();
  const redirectUri = makeRedirectUri({ native: RETURN_ADDRESS, path: 'signed-in' });
  const discovery = useMemo(
    () => (server ? { authorizationEndpoint: `${server}/auth/authorize` } : null),
    [server],
  );
  const [request, , openSignInPage] = useAuthRequest(
    { clientId: Platform.OS, redirectUri, extraParams: { language } },
    discovery,
  );

  useEffect(() => onPopupReturn(finishSignIn), []);

  const signedOutBecause = wasRefused && !isBusy ? 'expired' : null;
  return {
    signIn: () => startSignIn(request, openSignInPage),
    isReady: Boolean(request),
    isBusy,
    problem: server ? (problem ?? signedOutBecause) : 'noServer',
  };
}
