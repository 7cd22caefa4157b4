// Sign-ins that cannot finish here: Google and Facebook refuse web views, and another app's return
// address reaches that app only from the browser that it expects.
import { hasWebScheme, isPrivateAddress } from '@engine';

import { locate, valuesOf } from './place';
import { trustIn } from './trust';

const REFUSES_WEB_VIEWS = /^accounts\.google\.com$|(?:^|\.)facebook\.com$/;

/** A checked link opens past its first hops, but a sign-in must start from the very first. */
export const addressAsSent = ({ normalizedTarget, fragment }) =>
  normalizedTarget + (fragment ?? '');

function isAppAddress(returnTo) {
  // Google's popup answers its opener through an address of this made-up scheme.
  if (!hasWebScheme(returnTo)) return /^(?!storagerelay:)[a-z][\w+.-]*:/i.test(returnTo);
  const place = locate(returnTo);
  return place !== null && isPrivateAddress(place.address);
}

/** Null unless the place is an OAuth authorization request. */
function readRequest({ address: { host, query } }) {
  if (valuesOf(query, 'client_id').length === 0) return null;
  const [returnTo = ''] = valuesOf(query, 'redirect_uri');
  const refusesUs = REFUSES_WEB_VIEWS.test(host);
  // A pushed request (RFC 9126) keeps its return address on the provider's server.
  const isRequest = refusesUs || returnTo !== '' || valuesOf(query, 'request_uri').length > 0;
  return isRequest ? { returnsToApp: isAppAddress(returnTo), refusesUs } : null;
}

/**
 * Where the other browser must begin. A sign-in leaves a cookie before it goes to its provider, so
 * that is the link that was opened, or else the page that offered it. Null if it can stay here.
 */
function startOfSignIn(state, place) {
  const { link, page, hasTouched } = state;
  const request = readRequest(place) ?? (page ? null : readRequest(link));
  if (!request) return null;
  if (!page) return link;
  if (!request.returnsToApp && !request.refusesUs) return null;
  if (!hasTouched) return link;
  return request.returnsToApp ? place : page;
}

/** The question to put before `place` loads, or null. */
export function signInPromptFor(state, place) {
  const from = state.signsInHere ? null : startOfSignIn(state, place);
  if (!from || [from, place].some((one) => trustIn(state, one) === 'risky')) return null;
  return { kind: 'signIn', place, from };
}
