import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { callServer } from '@/lib/api-client';
import { authBrowserOptions } from '@/lib/system-browser';

import { exchangeSignInCode } from './session.api';
import { beginSession } from './session.store';

export const RETURN_ADDRESS = 'urlsafetychecker://signed-in';

const ATTEMPTS_KEY = 'sign-in-attempts';
const ATTEMPT_LASTS_MS = 60 * 60 * 1000;

/** `problem` is null, or a key under `signIn.problems`. */
export const useSignInStatus = create(() => ({ isBusy: false, problem: null }));

const showBusy = () => useSignInStatus.setState({ isBusy: true, problem: null });
const showEnd = (problem = null) => useSignInStatus.setState({ isBusy: false, problem });

const problemWith = ({ kind }) =>
  kind === 'unreachable' || kind === 'timeout' ? 'unreachable' : 'unfinished';

async function openAttempts() {
  const attempts = JSON.parse(await AsyncStorage.getItem(ATTEMPTS_KEY)) ?? [];
  return attempts.filter(({ at }) => Date.now() - at < ATTEMPT_LASTS_MS);
}

/**
 * The person leaves to fetch a code, and the app may be ended or reloaded before they return.
 * Earlier attempts stay open, because Android may show the page of one of those again.
 */
async function keepAttempt({ state, codeVerifier, redirectUri }) {
  const others = (await openAttempts()).filter((attempt) => attempt.state !== state);
  const attempt = { state, codeVerifier, redirectUri, at: Date.now() };
  await AsyncStorage.setItem(ATTEMPTS_KEY, JSON.stringify([...others, attempt]));
}

async function redeem(address) {
  const query = new URLSearchParams(address.split(/[?#]/)[1]);
  const attempt = (await openAttempts()).find(({ state }) => state === query.get('state'));
  if (!attempt) return;
  showBusy();
  const session = await exchangeSignInCode({ ...attempt, code: query.get('code') });
  await AsyncStorage.removeItem(ATTEMPTS_KEY);
  await beginSession(session);
  showEnd();
}

let lastReturn = Promise.resolve();

/**
 * Any app can send a return address, so one that answers no attempt of ours does nothing. The same
 * one may arrive twice, from the browser session and from the system, so they take turns.
 */
export function finishSignIn(address) {
  lastReturn = lastReturn.then(() => redeem(address)).catch((error) => showEnd(problemWith(error)));
  return lastReturn;
}

/** `request` is expo-auth-session's, and `openPage` shows it. */
export async function startSignIn(request, openPage) {
  showBusy();
  try {
    // Asked first, or the person would be left looking at the browser's own error page.
    await callServer('GET', '/health');
    await keepAttempt(request);
    const { url } = await openPage(await authBrowserOptions());
    // Android also ends the wait when the person only looks in on the app.
    await (url ? finishSignIn(url) : lastReturn);
    if (useSignInStatus.getState().isBusy) showEnd('unfinished');
  } catch (error) {
    showEnd(problemWith(error));
  }
}
