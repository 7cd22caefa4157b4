import { displayHost } from './address/display-host.js';
import { parseAddress } from './address/parse-address.js';
import { MODEL_VERSION, modelScore } from './model/model.js';
import { whyLinkIsFamiliar } from './signals/familiar-site.js';
import { findingsOf, subjectFor, weigh } from './signals/findings.js';
import { FAMILIAR_LINK_SIGNALS, LINK_SIGNALS } from './signals/registry.js';
import { carriedAddresses } from './sites/carried-addresses.js';
import { wrapperLayers } from './sites/unwrap.js';
import { UNKNOWN_FROM } from './verdict.js';

const MODELS_REASONS = { safe: 'nothing-suspicious', unknown: 'unclear', risky: 'scam-pattern' };

const judgementOf = (address, { phishingScore, signals, reasonKey, values }) => ({
  phishingScore,
  signals,
  reasonKey,
  reasonValues: { site: displayHost(address.host), ...values, checked: 'address' },
  finalUrl: address.href,
  modelVersion: MODEL_VERSION,
});

function judgeFamiliar(subject) {
  const familiar = whyLinkIsFamiliar(subject);
  const weighed = weigh(findingsOf(FAMILIAR_LINK_SIGNALS, subject), familiar.score);
  if (weighed.verdict === 'safe') {
    weighed.signals.unshift(familiar.signal);
    weighed.reasonKey = familiar.reasonKey;
    weighed.values = familiar.values;
  }
  return judgementOf(subject.address, weighed);
}

function judgeUnfamiliar(subject, score) {
  const weighed = weigh(findingsOf(LINK_SIGNALS, subject), score);
  weighed.reasonKey ??= MODELS_REASONS[weighed.verdict];
  if (weighed.reasonKey === MODELS_REASONS.risky) weighed.signals.unshift('scam-pattern');
  return judgementOf(subject.address, weighed);
}

/** A site's good name does not pass to an address that it may redirect to. */
function withCarried(own, carried) {
  if (carried.phishingScore < Math.max(UNKNOWN_FROM, own.phishingScore + 1)) return own;
  const isDoubtOnly = carried.reasonKey === MODELS_REASONS.unknown;
  return {
    ...carried,
    signals: [...new Set(['forwards-elsewhere', ...carried.signals])],
    reasonKey: isDoubtOnly ? 'forwards-elsewhere' : carried.reasonKey,
    finalUrl: own.finalUrl,
  };
}

/** Makes a judgeLink around `scoreAddress`, so that training can try a model not yet shipped. */
export function createLinkJudge(scoreAddress) {
  function judgeAlone(subject) {
    const { address, site } = subject;
    if (site.isFamiliar) return judgeFamiliar(subject);
    return judgeUnfamiliar(subject, scoreAddress(address, site.tenant));
  }

  function judge(address) {
    const layers = wrapperLayers(address);
    const subject = subjectFor(layers.pop());
    const judgement = carriedAddresses(subject.address)
      .map((carried) => subjectFor(wrapperLayers(carried).pop()))
      .filter(({ site }) => site.id !== subject.site.id)
      .map(judgeAlone)
      .reduce(withCarried, judgeAlone(subject));
    if (layers.length > 0) judgement.signals.push('wrapped-link');
    return judgement;
  }

  return (href) => {
    const address = parseAddress(href);
    if (address === null) throw new TypeError('judgeLink needs an http or https address');
    return judge(address);
  };
}

/** Judges a normalised link from its address alone. */
export const judgeLink = createLinkJudge(modelScore);
