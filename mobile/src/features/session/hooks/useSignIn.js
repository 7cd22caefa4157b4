import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { callServer } from '@/lib/api-client';
import { serverAddress } from '@/lib/server-address';
import { authBrowserOptions } from '@/lib/system-browser';

import { exchangeSignInCode } from '../session.api';
import { beginSession, useSession } from '../session.store';

/** `problem` is null, or a key under `signIn.problems`. */
export function useSignIn() {
  const language = useLanguage();
  const wasRefused = useSession((session) => session.wasRefused);
  const [attempt, setAttempt] = useState({ problem: wasRefused ? 'expired' : null });

  const server = serverAddress();
  const redirectUri = makeRedirectUri({
    native: 'urlsafetychecker://signed-in',
    path: 'signed-in',
  });
  const discovery = useMemo(
    () => (server ? { authorizationEndpoint: `${server}/auth/authorize` } : null),
    [server],
  );
  const [request, , openSignInPage] = useAuthRequest(
    { clientId: Platform.OS, redirectUri, extraParams: { language } },
    discovery,
  );

  async function signIn() {
    setAttempt({ isBusy: true });
    try {
      // Asked first, or the person would be left looking at the browser's own error page.
      await callServer('GET', '/health');
      const outcome = await openSignInPage(await authBrowserOptions());
      if (outcome.type !== 'success') {
        setAttempt({ problem: 'unfinished' });
        return;
      }
      const { code } = outcome.params;
      const { codeVerifier } = request;
      await beginSession(await exchangeSignInCode({ code, codeVerifier, redirectUri }));
    } catch (error) {
      const isOutOfReach = error.kind === 'unreachable' || error.kind === 'timeout';
      setAttempt({ problem: isOutOfReach ? 'unreachable' : 'unfinished' });
    }
  }

  return {
    signIn,
    isReady: Boolean(request),
    isBusy: Boolean(attempt.isBusy),
    problem: server ? attempt.problem : 'noServer',
  };
}
