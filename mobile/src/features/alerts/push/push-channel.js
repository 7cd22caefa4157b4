import { changeSettings } from '@/features/account/account-settings';
import { useSession } from '@/features/session/session.store';
import { reportError } from '@/lib/crash-reports';

import { receiveMessage } from '../receive-message';

// A PushChannel is an object with two methods:
//   register()          gives a promise of the token by which the server knows this channel
//   onMessage(handler)  calls `handler({ kind, title, body, scanId?, articleUrl?, id?, sentAt? })`
//                       for each message, and gives a way to stop

async function saveToken(channel, userId) {
  const pushToken = await channel.register();
  if (pushToken === useSession.getState().user?.pushToken) return;
  await changeSettings(userId, { pushToken });
}

/** Registers a PushChannel, and takes its messages in. Gives a way to stop. */
export function connectChannel(channel, userId) {
  saveToken(channel, userId).catch(reportError);
  return channel.onMessage((message) => receiveMessage(userId, message));
}
