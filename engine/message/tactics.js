// What scams do, as patterns of cues (see `meets` in cues.js), the most telling first. Honest firms
// also do what is under `patterns`; what is under `alone` is a scam with nothing more to go on.

import { meets } from './cues.js';

const TACTICS = [
  {
    code: 'police-threat',
    alone: [
      'digitalArrest accused',
      'accusation police:20 accused:15',
      'accusation parcel:8 accused:12',
    ],
  },
  {
    code: 'remote-control',
    alone: [
      'remoteApp bankMatter',
      'remoteApp disclose code',
      'install code:10 disclose:8 bankMatter -refusal:10',
    ],
  },
  {
    code: 'otp-request',
    alone: [
      'disclose secret:5 -refusal:3 -handover',
      'disclose secret byMistake -refusal:3',
      'enterPin receive:10 -refusal:6 -routine',
      'disclose code:5 byMistake -refusal:3',
      'disclose code:5 bankMatter -refusal:3 -handover -routine',
    ],
  },
  {
    code: 'power-threat',
    patterns: [
      'cutOff supply:10 addressed -planned',
      'cutOff supply:10 urgent mobile -planned -inFirstPerson',
    ],
  },
  {
    code: 'kyc-demand',
    patterns: [
      'kyc renew:6 harm -finished:4',
      'kyc renew:5 urgent -finished -advert',
      'kyc renew:5 intrusion',
      'kyc renew:4 mobile contact -finished -routine',
      'kyc receive:12 verify -advert -routine',
    ],
  },
  {
    code: 'account-threat',
    patterns: [
      'harm account:8 addressed:12 -finished:14 -automatedLine -planned -advert',
      'harm account:8 addressed:12 urgent:8 -finished:6 -automatedLine -planned',
      'intrusion verify addressed -advert -automatedLine',
    ],
  },
  { code: 'fine-threat', patterns: ['fine unpaid:10 addressed -finished'] },
  { code: 'parcel-fee', patterns: ['parcel held:14 addressed -advert -finished'] },
  { code: 'refund-lure', patterns: ['refund claim:10 addressed -advert -finished'] },
  {
    code: 'prize-lure',
    alone: ['won lottery:12', 'won fee'],
    patterns: [
      'won prize:12 -advert',
      'won money:6 -advert',
      'won prize:12 mobile',
      'won premiumRate',
      'prize fee:12 mobile',
      'giveaway -advert',
      'points toCash:14 addressed -advert',
      'points claim:14 urgent mobile -advert',
    ],
  },
  {
    code: 'investment-lure',
    patterns: [
      'sureProfit invest -regulated',
      'sureProfit money:4 -regulated -advert',
      'invest multiplies:4 mobile -regulated -advert',
    ],
  },
  {
    code: 'job-lure',
    patterns: [
      'job earn:15 daily:20',
      'job earn:15 money:15 -advert',
      'job daily:15 money:15',
      'earn daily:6 number:4 -advert',
    ],
  },
  { code: 'loan-lure', patterns: ['loan noChecks:14 -advert'] },
  { code: 'relative-in-need', alone: ['newNumber relative needsMoney -someoneElses:2'] },
];

/** Stands in for a tactic where only the word model objects. */
export const SCAM_WORDING = 'scam-wording';

export const TACTIC_CODES = [...TACTICS.map(({ code }) => code), SCAM_WORDING];

/** The tactics among a message's cues, as `{ code, standsAlone }`. */
export function tacticsIn(cues) {
  return TACTICS.flatMap(({ code, alone = [], patterns = [] }) => {
    const standsAlone = meets(cues, alone);
    return standsAlone || meets(cues, patterns) ? [{ code, standsAlone }] : [];
  });
}
