// A phone's clock can be wrong by any amount. So with a time it also sends `sentAt`, what its clock
// read on sending, and the age that lies between the two is right whatever the clock says.

// The app gives up on a request sooner, so a longer gap is the clock's error.
const LONGEST_JOURNEY_MS = 20_000;

/**
 * Places a phone's time on our clock, as `time`. `atLatest` also counts the request's own journey,
 * so the moment was certainly not after it. Without `sentAt`, any time in the past is believed.
 */
export function readPhoneTime(claimed, sentAt) {
  const now = Date.now();
  const stated = claimed === undefined ? now : Date.parse(claimed);
  const age = Date.parse(sentAt) - stated;
  if (Number.isNaN(age)) return { time: stated < now ? stated : now, atLatest: now };
  const atLatest = now - Math.max(0, age);
  const isBelieved = stated <= atLatest && atLatest - stated <= LONGEST_JOURNEY_MS;
  return { time: isBelieved ? stated : atLatest, atLatest };
}
