// The words that scams put beside a brand's name.

const words = (list) => list.trim().split(/\s+/);

/** Telling even beside an everyday word: "apple-verify", "axis-kyc". */
const STRONG = words(`
  login logon signin verify verification verified validate validation confirm secure security
  account accounts password passcode auth authenticate otp pin unlock unblock locked blocked
  suspend suspended recover recovery restore reactivate activate activation renew renewal update
  kyc ekyc rekyc pan netbanking ebanking ibanking bank banking billing refund refunds claim redeem
  reward rewards points cashback bonus prize winner lottery lucky giveaway gift giftcard voucher
  offer offers free recharge airdrop alert alerts helpdesk helpline customercare redelivery parcel
  tracking wallet challan
`);

/** Telling only beside a name that nobody else has a reason to use: "hdfc-care". */
const WEAK = words(`
  online support help care cares customer service services official officer manager team admin desk
  portal card cards credit debit limit loan loans pay payment payments bill bills upi app apk
  mobile net web id user client access reset notice notification noreply info center centre track
  delivery package order orders shipping status apply sale deal deals promo win spin draw claims
  job jobs hr career careers recruitment franchise dealership tower complaint dept department
  office mail gov govt india number tollfree
`);

/** They say nothing, but may be glued to a name without hiding it: "mysbi". */
const FILLERS = words('my www the get go new now in com co your');

const STRENGTH_OF = new Map([
  ...FILLERS.map((word) => [word, 0]),
  ...WEAK.map((word) => [word, 1]),
  ...STRONG.map((word) => [word, 2]),
]);
const LONGEST_WORD = 12;
// These are found inside any longer word; the others only where the whole word is bait.
const UNMISTAKABLE = /login|signin|verif|secure|kyc|netbank|refund|reward|cashback|helpdesk/;

export const BAIT = { none: 0, weak: 1, strong: 2 };

/** The strongest bait in a run of letters made wholly of listed words; -1 for any other run. */
export function baitSpelling(letters) {
  const best = [BAIT.none];
  for (let end = 1; end <= letters.length; end += 1) {
    best[end] = -1;
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start += 1) {
      const strength = best[start] < 0 ? undefined : STRENGTH_OF.get(letters.slice(start, end));
      if (strength !== undefined) best[end] = Math.max(best[end], best[start], strength);
    }
  }
  return best[letters.length];
}

/** The strongest bait among the words of a lower-case text. */
export function baitIn(text) {
  if (UNMISTAKABLE.test(text)) return BAIT.strong;
  return Math.max(BAIT.none, ...text.split(/[^a-z]+/).map(baitSpelling));
}
