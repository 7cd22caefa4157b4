import { ApiError, callServer } from '@/lib/api-client';

import { endSession, useSession } from './session.store';

export const exchangeSignInCode = ({ code, codeVerifier, redirectUri }) =>
  callServer('POST', '/auth/session', { body: { code, codeVerifier, redirectUri } });

/** Only the server's own word counts: a proxy can answer 401 too. */
export const isTokenRefused = (error) => error.status === 401 && error.code === 'not-signed-in';

/**
 * Calls the server for one user. Work that outlives their session is refused here, so it can never
 * go out under the next person's token. A refused token ends the session.
 */
export async function callAsUser(userId, method, path, request) {
  const { token, user } = useSession.getState();
  if (user?.id !== userId) throw new ApiError('refused', { status: 401, headers: {} });
  try {
    return await callServer(method, path, { ...request, token });
  } catch (error) {
    const session = useSession.getState();
    if (isTokenRefused(error) && session.token === token) {
      await endSession({ wasRefused: !session.user.deletionAskedAt });
    }
    throw error;
  }
}
