// Every signal, by what it reads. findings.js says what one is.

import { brandInHandle, brandInPath, impersonation, textBeforeHost } from './address/brand.js';
import {
  ipHost,
  noSuchEnding,
  noTls,
  sharedHost,
  shortened,
  unconfirmedOwner,
} from './address/host.js';
import { disguisedLetters, fakeOfficialEnding, lureWords, manySubdomains } from './address/name.js';
import { credentialPath, deviceLink, download, endlessWrapper } from './address/path.js';
import {
  askingTheUnaskable,
  backTrap,
  brandAppOffer,
  brandForm,
  drawnAddressBar,
  fakeCaptcha,
  fakeVirusAlert,
  formPostingElsewhere,
  posingAsBrand,
  pressingForDetails,
  scanToReceive,
  sendingToChatBot,
  sendingToRiskySite,
} from './page.js';
import { pageModel } from './page-model.js';
import {
  blocklisted,
  newDomain,
  prefersApp,
  riskyHop,
  riskyLead,
  sentFile,
  unfamiliarRedirect,
  unseenEnd,
} from './route.js';
import {
  authorityInMailbox,
  brandInMailbox,
  disposableMail,
  freeMail,
  senderImpersonation,
  takesNoMail,
} from './sender.js';

export const FAMILIAR_LINK_SIGNALS = [
  deviceLink,
  textBeforeHost,
  brandInHandle,
  endlessWrapper,
  noTls,
];

export const LINK_SIGNALS = [
  impersonation,
  fakeOfficialEnding,
  disguisedLetters,
  brandInPath,
  download,
  ipHost,
  noSuchEnding,
  shortened,
  unconfirmedOwner,
  lureWords,
  sharedHost,
  manySubdomains,
  credentialPath,
  ...FAMILIAR_LINK_SIGNALS,
];

/** One stop of a journey: `{ address, site, name, judgement, isFirst, isLast }` and its evidence. */
export const STOP_SIGNALS = [blocklisted, riskyHop, riskyLead, prefersApp];

/** Likewise, for the stop's `page`. */
export const PAGE_RULES = [
  brandForm,
  sendingToChatBot,
  fakeVirusAlert,
  scanToReceive,
  fakeCaptcha,
  brandAppOffer,
  drawnAddressBar,
  askingTheUnaskable,
  sendingToRiskySite,
  pressingForDetails,
  formPostingElsewhere,
  posingAsBrand,
  backTrap,
];

export const PAGE_SIGNALS = [...PAGE_RULES, pageModel];

/** The whole journey: `{ stops, ending, domainAgeDays }`. */
export const ROUTE_SIGNALS = [sentFile, newDomain, unseenEnd, unfamiliarRedirect];

export const FAMILIAR_SENDER_SIGNALS = [takesNoMail];

export const OPEN_PROVIDER_SIGNALS = [
  brandInMailbox,
  authorityInMailbox,
  disposableMail,
  freeMail,
  ...FAMILIAR_SENDER_SIGNALS,
];

export const SENDER_SIGNALS = [
  senderImpersonation,
  fakeOfficialEnding,
  disguisedLetters,
  brandInMailbox,
  ...FAMILIAR_SENDER_SIGNALS,
];
