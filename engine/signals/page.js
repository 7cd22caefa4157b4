// What a page shows. Each signal reads one stop of a journey.

import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { claimedBrand } from '../facts/brand-claim.js';
import { siteOf } from '../sites/site-of.js';
import { brandValues, finding } from './findings.js';

// Firms run Outlook's web mail on their own hosts, under Microsoft's name.
const OWN_MAIL_SERVER = /^\/owa\//;

export function brandForm({ page, address, site, name }) {
  const claim = page?.forms.length > 0 && !site.isFamiliar && claimedBrand(page, address);
  if (!claim) return null;
  const { brand, isOutright } = claim;
  // A much-visited site may be a regional domain of the brand that our table lacks.
  const mayBeHonest = (site.isEstablished && !site.isTenant) || OWN_MAIL_SERVER.test(address.path);
  const asksFor = page.forms.some((form) => form.asksFor === 'card') ? 'card' : 'password';
  return finding(
    `brand-${asksFor}-form`,
    isOutright && !mayBeHonest ? 90 : 60,
    { site: name, ...brandValues(brand) },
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

export function formPostingElsewhere({ page, site, name }) {
  if (!page || site.isFamiliar) return null;
  const destination = page.forms.map((form) => otherRecipient(form, site)).find(Boolean);
  if (!destination) return null;
  return finding('form-posts-elsewhere', 55, { site: name, destination }, { isWarningSign: true });
}
