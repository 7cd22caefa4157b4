// What scams in India promise or threaten. The model's data holds too few of them to learn from.
const LURES =
  /kyc(?![aehilor])|luckydraw|lotterywin|kbclottery|free(?:recharge|laptop|mobile|scooty|gift)|billupdate|bijlibill|challan|yojana|pan(?:card)?(?:update|link)|rewardpoint|redelivery|instantloan|(?:parttime|workfromhome)job/;

/** Honest blogs and firms use these words too, so it takes the model as well to make it Risky. */
export function lureWords({ site, stem }) {
  if (site.isVisited || !LURES.test(stem.includes('-') ? stem.replace(/-/g, '') : stem))
    return null;
  return { signal: 'lure-words', floor: 40, points: 12, unknown: 'lure-words' };
}
