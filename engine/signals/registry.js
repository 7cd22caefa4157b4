// Every signal, by what it reads. findings.js says what one is.

import * as brand from './address/brand.js';
import * as host from './address/host.js';
import * as name from './address/name.js';
import * as path from './address/path.js';
import * as page from './page.js';
import { pageModel } from './page-model.js';
import * as route from './route.js';
import * as sender from './sender.js';

export const FAMILIAR_LINK_SIGNALS = [
  path.deviceLink,
  brand.textBeforeHost,
  brand.brandInHandle,
  path.endlessWrapper,
  host.noTls,
];

export const LINK_SIGNALS = [
  brand.impersonation,
  name.fakeOfficialEnding,
  name.disguisedLetters,
  brand.brandInPath,
  path.download,
  host.ipHost,
  host.noSuchEnding,
  host.shortened,
  host.unconfirmedOwner,
  name.lureWords,
  host.sharedHost,
  name.manySubdomains,
  path.credentialPath,
  ...FAMILIAR_LINK_SIGNALS,
];

/** One stop of a journey: `{ address, site, name, judgement, isFirst, isLast }` and its evidence. */
export const STOP_SIGNALS = [route.blocklisted, route.riskyHop, route.riskyLead, route.prefersApp];

/** Likewise, for the stop's `page`. */
export const PAGE_RULES = [
  page.brandForm,
  page.sendingToChatBot,
  page.fakeVirusAlert,
  page.scanToReceive,
  page.fakeCaptcha,
  page.brandAppOffer,
  page.drawnAddressBar,
  page.askingTheUnaskable,
  page.sendingToRiskySite,
  page.pressingForDetails,
  page.formPostingElsewhere,
  page.posingAsBrand,
  page.backTrap,
];

export const PAGE_SIGNALS = [...PAGE_RULES, pageModel];

/** The whole journey: `{ stops, ending, domainAgeDays }`. */
export const ROUTE_SIGNALS = [
  route.sentFile,
  route.newDomain,
  route.unseenEnd,
  route.unfamiliarRedirect,
];

export const FAMILIAR_SENDER_SIGNALS = [sender.takesNoMail];

export const OPEN_PROVIDER_SIGNALS = [
  sender.brandInMailbox,
  sender.authorityInMailbox,
  sender.disposableMail,
  sender.freeMail,
  ...FAMILIAR_SENDER_SIGNALS,
];

export const SENDER_SIGNALS = [
  sender.senderImpersonation,
  name.fakeOfficialEnding,
  name.disguisedLetters,
  sender.brandInMailbox,
  ...FAMILIAR_SENDER_SIGNALS,
];
