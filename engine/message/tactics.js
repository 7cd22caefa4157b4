// What scams do, as patterns of cues (see `meets` in cues.js), the most telling first.
// One that `standsAlone` is worth a warning even where the message gives no way to answer it.

import { meets } from './cues.js';

const TACTICS = [
  {
    code: 'police-threat',
    standsAlone: true,
    patterns: [
      'digitalArrest addressed',
      'accusation police:20 addressed:15',
      'accusation parcel:8 addressed:10',
    ],
  },
  {
    code: 'remote-control',
    standsAlone: true,
    patterns: ['remoteApp bankMatter', 'install secret:10 disclose:8 bankMatter -refusal:10'],
  },
  {
    code: 'otp-request',
    standsAlone: true,
    patterns: ['disclose secret:5 -refusal:3 -handover'],
  },
  { code: 'power-threat', patterns: ['cutOff supply:10 addressed -planned'] },
  {
    code: 'kyc-demand',
    patterns: [
      'kyc renew:6 harm -finished:4',
      'kyc renew:5 urgent -finished:6 -advert',
      'kyc renew:5 intrusion',
      'kyc receive:12 verify -advert -routine',
    ],
  },
  {
    code: 'account-threat',
    patterns: [
      'harm account:8 addressed:12 -finished:10 -automatedLine -planned -advert',
      'intrusion verify addressed -advert -automatedLine',
    ],
  },
  { code: 'fine-threat', patterns: ['fine unpaid:10 addressed -finished'] },
  { code: 'parcel-fee', patterns: ['parcel held:14 addressed -advert -finished'] },
  { code: 'refund-lure', patterns: ['refund claim:10 addressed -advert -finished'] },
  {
    code: 'prize-lure',
    patterns: [
      'won prize:12 -advert',
      'won money:6 -advert',
      'won prize:12 mobile',
      'won fee',
      'won premiumRate',
      'points toCash:14 addressed -advert',
    ],
  },
  {
    code: 'investment-lure',
    patterns: ['sureProfit invest -regulated', 'sureProfit money:4 -regulated -advert'],
  },
  {
    code: 'job-lure',
    patterns: [
      'job earn:15 daily:20',
      'job earn:15 money:15 -advert',
      'earn daily:6 number:4 -advert',
      'job daily:15 money:15',
    ],
  },
  { code: 'loan-lure', patterns: ['loan noChecks:14 -advert'] },
  { code: 'relative-in-need', standsAlone: true, patterns: ['newNumber relative needsMoney'] },
];

/** Stands in for a tactic where only the word model objects. */
export const SCAM_WORDING = 'scam-wording';

export const TACTIC_CODES = [...TACTICS.map(({ code }) => code), SCAM_WORDING];

export const tacticsIn = (cues) =>
  TACTICS.filter(({ patterns }) => patterns.some((pattern) => meets(cues, pattern)));
