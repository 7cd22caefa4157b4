import { ApiError, callServer } from '@/lib/api-client';

import { endSession, useSession } from './session.store';

export const exchangeSignInCode = ({ code, codeVerifier, redirectUri }) =>
  callServer('POST', '/auth/session', { body: { code, codeVerifier, redirectUri } });

/**
 * Calls the server for one user. Work that outlives their session is refused here, so it can never
 * go out under the next person's token. A 401 ends the session.
 */
export async function callAsUser(userId, method, path, request) {
  const { token, user } = useSession.getState();
  if (user?.id !== userId) throw new ApiError('refused', { status: 401, headers: {} });
  try {
    return await callServer(method, path, { ...request, token });
  } catch (error) {
    const isStillInUse = useSession.getState().token === token;
    if (error.status === 401 && isStillInUse) await endSession({ wasRefused: true });
    throw error;
  }
}
