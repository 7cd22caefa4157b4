import { displayHost } from './address/display-host.js';
import { parseAddress } from './address/parse-address.js';
import { isListedAs, MODEL_VERSION, modelScore } from './model/model.js';
import { whyFamiliar } from './signals/familiar-site.js';
import { findingsOf, subjectFor, weigh } from './signals/findings.js';
import {
  FAMILIAR_SENDER_SIGNALS,
  OPEN_PROVIDER_SIGNALS,
  SENDER_SIGNALS,
} from './signals/registry.js';
import { mailProviderOf } from './sites/mail-provider.js';
import { RISKY_FROM, UNKNOWN_FROM } from './verdict.js';

const KNOWN_SENDER_SCORE = 18;

/** The model learnt from links and is weak on senders, so alone it never decides a verdict. */
function domainScore({ address, site }) {
  const score = modelScore(address);
  const isKnown =
    !site.isTenant && (site.isEstablished || isListedAs('trusted-sender', address.domain));
  if (isKnown && score < UNKNOWN_FROM) return KNOWN_SENDER_SCORE;
  return UNKNOWN_FROM + Math.floor((score * (RISKY_FROM - 1 - UNKNOWN_FROM)) / 100);
}

function weighSender(subject) {
  const { site, provider } = subject;
  if (provider !== null) return weigh(findingsOf(OPEN_PROVIDER_SIGNALS, subject), UNKNOWN_FROM);
  const familiar = whyFamiliar(site);
  const weighed = site.isFamiliar
    ? weigh(findingsOf(FAMILIAR_SENDER_SIGNALS, subject), familiar.score)
    : weigh(findingsOf(SENDER_SIGNALS, subject), domainScore(subject));
  if (weighed.verdict !== 'safe') {
    return { ...weighed, reasonKey: weighed.reasonKey ?? 'unfamiliar-sender' };
  }
  const reasonKey = site.brand ? 'official-sender' : 'known-sender';
  return { ...weighed, signals: [familiar.signal], reasonKey, values: familiar.values };
}

/** Judges a normalised email address. `takesMail` is what DNS said, where it was asked. */
export function judgeEmail(target, { takesMail } = {}) {
  const at = target.lastIndexOf('@');
  const address = parseAddress(`https://${target.slice(at + 1)}`);
  if (at === -1 || address === null) throw new TypeError('judgeEmail needs an email address');

  const subject = subjectFor(address);
  const { phishingScore, signals, reasonKey, values } = weighSender({
    ...subject,
    local: target.slice(0, at),
    provider: mailProviderOf(address, subject.site),
    takesMail,
  });
  return {
    phishingScore,
    signals,
    reasonKey,
    reasonValues: { site: displayHost(address.host), ...values, checked: 'sender' },
    finalUrl: null,
    modelVersion: MODEL_VERSION,
  };
}
