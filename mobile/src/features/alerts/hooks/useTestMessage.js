import { useUserId } from '@/features/session/session.store';

import { createLocalChannel } from '../push/local-channel';
import { connectChannel } from '../push/push-channel';

/** Gives a function that sends one message through the local PushChannel. */
export function useTestMessage() {
  const userId = useUserId();
  return async function send() {
    const channel = createLocalChannel();
    const disconnect = connectChannel(channel, userId);
    await channel.sendTestMessage();
    disconnect();
  };
}
