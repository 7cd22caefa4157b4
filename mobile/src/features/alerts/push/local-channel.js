import { currentUserId } from '@/features/session/session.store';

import { connectChannel } from './push-channel';

const TEST_MESSAGE = {
  kind: 'security_update',
  title: 'Test update',
  body: 'This message came from the debug button.',
  articleUrl: 'https://example.org/',
};

/** The PushChannel for development, whose messages come from `sendTestMessage`. */
function createLocalChannel() {
  const handlers = new Set();
  return {
    register: async () => 'local',
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    sendTestMessage: () => Promise.all([...handlers].map((handler) => handler(TEST_MESSAGE))),
  };
}

export async function sendTestUpdate() {
  const channel = createLocalChannel();
  const disconnect = connectChannel(channel, currentUserId());
  await channel.sendTestMessage();
  disconnect();
}
