import { writeTogether } from '@/lib/database';

import { currentUserId } from './session.store';

/** Like writeTogether, but a reply that comes after its user has left stores nothing. */
export function writeAsUser(userId, work) {
  return writeTogether(async (run) => {
    if (currentUserId() === userId) await work(run);
  });
}
