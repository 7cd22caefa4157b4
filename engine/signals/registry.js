// Every signal. findings.js says what one is.

import { disguisedLetters } from './disguised-letters.js';
import { brandInMailbox } from './email/brand-in-mailbox.js';
import { disposableMail } from './email/disposable-mail.js';
import { freeMail } from './email/free-mail.js';
import { senderImpersonation } from './email/sender-impersonation.js';
import { takesNoMail } from './email/takes-no-mail.js';
import { fakeOfficialEnding } from './fake-official-ending.js';
import { brandInPath } from './link/brand-in-path.js';
import { credentialPath } from './link/credential-path.js';
import { download } from './link/download.js';
import { impersonation } from './link/impersonation.js';
import { ipHost } from './link/ip-host.js';
import { lureWords } from './link/lure-words.js';
import { manySubdomains } from './link/many-subdomains.js';
import { noTls } from './link/no-tls.js';
import { sharedHost } from './link/shared-host.js';
import { shortened } from './link/shortened.js';
import { textBeforeHost } from './link/text-before-host.js';

export const FAMILIAR_LINK_SIGNALS = [textBeforeHost, noTls];

export const LINK_SIGNALS = [
  impersonation,
  fakeOfficialEnding,
  disguisedLetters,
  brandInPath,
  download,
  ipHost,
  shortened,
  lureWords,
  sharedHost,
  manySubdomains,
  credentialPath,
  ...FAMILIAR_LINK_SIGNALS,
];

export const FAMILIAR_SENDER_SIGNALS = [takesNoMail];

export const OPEN_PROVIDER_SIGNALS = [
  brandInMailbox,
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
