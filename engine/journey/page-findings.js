import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { siteOf } from '../sites/site-of.js';
import { claimedBrand } from './claimed-brand.js';
import { finding } from './finding.js';

const NEW_DOMAIN_DAYS = 30;
// Firms run Outlook's web mail on their own hosts, under Microsoft's name.
const OWN_MAIL_SERVER = /^\/owa\//;

function brandForm({ page, address, site, name }) {
  const claim = page?.forms.length > 0 && !site.isFamiliar && claimedBrand(page, address);
  if (!claim) return null;
  const { brand, isOutright } = claim;
  // A much-visited site may be a regional domain of the brand that our table lacks.
  const mayBeHonest = (site.isVisited && !site.isTenant) || OWN_MAIL_SERVER.test(address.path);
  const asksFor = page.forms.some((form) => form.asksFor === 'card') ? 'card' : 'password';
  return finding(
    `brand-${asksFor}-form`,
    isOutright && !mayBeHonest ? 90 : 60,
    { site: name, brand: brand.name, realAddress: brand.domains[0] },
    { isWarningSign: true },
  );
}

function otherRecipient({ asksFor, action }, site) {
  if (/^mailto:/i.test(action)) return 'mailto:';
  const recipient = parseAddress(action);
  if (!recipient) return null;
  const { id, isFamiliar } = siteOf(recipient);
  // Shops hand cards straight to a payment firm.
  return id === site.id || (asksFor === 'card' && isFamiliar) ? null : displayHost(recipient.host);
}

function formPostingElsewhere({ page, site, name }) {
  if (!page || site.isFamiliar) return null;
  const destination = page.forms.map((form) => otherRecipient(form, site)).find(Boolean);
  if (!destination) return null;
  return finding('form-posts-elsewhere', 55, { site: name, destination }, { isWarningSign: true });
}

function download({ download: kind, site, name, judgement }) {
  if (!kind || site.brand) return null;
  const signal = `${kind}-download`;
  // An app behind an address that looks like a page is how most phone malware arrives.
  const isHiddenApp = kind === 'app' && !site.isFamiliar && !judgement.signals.includes(signal);
  return finding(`sends-${kind}`, isHiddenApp ? 80 : 55, { site: name }, { signal });
}

function listing({ listing: kind, name }) {
  if (kind === 'listed') return finding('on-blocklist', 100, { site: name });
  return kind && finding('near-blocklist', 55, { site: name }, { isWarningSign: true });
}

/** What one stop of a journey showed, the weightiest first. */
export const findingsAt = (stop) =>
  [listing, brandForm, download, formPostingElsewhere].map((find) => find(stop));

export function newDomain({ address }, ageInDays) {
  if (!(ageInDays < NEW_DOMAIN_DAYS)) return null;
  const values = { site: displayHost(address.domain), days: NEW_DOMAIN_DAYS };
  return finding('new-domain', 55, values, { isWarningSign: true });
}
