import { createDomainAge } from './domain-age.js';
import { createFetchSlots } from './fetch-slots.js';
import { followLink } from './follow-link.js';
import { createResolver, takesMail } from './network/dns.js';
import { createGuardedClient } from './network/guarded-client.js';
import { within } from './network/within.js';

// A check answers within 10 s; the last second is for judging and storing it.
const TIME_LIMIT_MS = 9000;
const SIDE_LOOK_UP_WAIT_MS = 2000;

/** Everything that a check asks the outside world. `network` is for tests; see the client. */
export function createLookUps({ domainAge, network = {} }) {
  const {
    resolver = createResolver(),
    timeLimitMs = TIME_LIMIT_MS,
    sideWaitMs = SIDE_LOOK_UP_WAIT_MS,
    slots,
    ...clientOptions
  } = network;
  const client = createGuardedClient({ resolver, ...clientOptions });
  const withSlot = createFetchSlots(slots);
  const ageInDays = domainAge ? createDomainAge(client) : async () => undefined;

  return {
    takesMail: (domain) => within(sideWaitMs, takesMail(domain, resolver)),

    async follow(target, { userId, evidence, listingsOf }) {
      const deadline = performance.now() + timeLimitMs;
      let lastAge;
      const onHop = (address) => (lastAge = ageInDays(address));
      const journey = await withSlot(userId, () =>
        followLink(target, { client, deadline, evidence, listingsOf, onHop }),
      );
      const wait = Math.min(sideWaitMs, deadline - performance.now());
      return { ...journey, domainAgeDays: await within(wait, lastAge) };
    },

    close() {
      client.close();
      resolver.cancel();
    },
  };
}
