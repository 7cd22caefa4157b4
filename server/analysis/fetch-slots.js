import { Refusal } from '../http/refusal.js';

const LIMITS = { total: 64, share: 8, waitMs: 1000 };
const RETRY_AFTER_SECONDS = 5;

const overloaded = () =>
  new Refusal(503, 'busy', 'Too many links are being checked right now. Try again shortly.', {
    retryAfter: RETRY_AFTER_SECONDS,
  });

/**
 * Bounds the links being followed at once, in all and for each user, so that one account's slow
 * links leave room for everyone else's. Overload is an error, since it says nothing about a link.
 */
export function createFetchSlots(limits) {
  const { total, share, waitMs } = { ...LIMITS, ...limits };
  const holders = [];
  const waiting = new Set();

  const hasRoomFor = (user) =>
    holders.length < total && holders.filter((holder) => holder === user).length < share;

  function admitWaiting() {
    for (const waiter of waiting) {
      if (!hasRoomFor(waiter.user)) continue;
      holders.push(waiter.user);
      waiting.delete(waiter);
      waiter.admit();
    }
  }

  function take(user) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => waiting.delete(waiter) && reject(overloaded()), waitMs);
      const waiter = { user, admit: () => resolve(clearTimeout(timer)) };
      waiting.add(waiter);
      admitWaiting();
    });
  }

  return async function withSlot(user, work) {
    await take(user);
    try {
      return await work();
    } finally {
      holders.splice(holders.indexOf(user), 1);
      admitWaiting();
    }
  };
}
