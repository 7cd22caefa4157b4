import { isListedAs } from '../model/model.js';
import { PATH_HOSTS, SUBDOMAIN_HOSTS } from './shared-hosts.js';

const HOSTS_OWN_SUBDOMAIN = /^(?:www|login|accounts?|auth|signin|help|support)?$/;
const HOSTS_OWN_PAGE =
  /^\/(?:$|(?:log-?in|sign[-_]?(?:in|up)|settings|pricing|users\/sign_in)(?:\/|$))/;
// Where the path is the same for everyone, one of these says whose form or file it is.
const ID_IN_QUERY = /[?&](?:id|resid|phone)=[^&]+/i;
const LISTED_FILE_HOST = { depth: 3, nameless: true };
const LISTED_PLATFORM = { depth: 2 };

const isSubdomainHost = (domain) =>
  SUBDOMAIN_HOSTS.has(domain) ||
  isListedAs('subdomain-host', domain) ||
  isListedAs('dynamic-dns', domain) ||
  isListedAs('platform', domain) ||
  isListedAs('file-host', domain);

function pathRuleFor(host) {
  const rule = PATH_HOSTS.get(host);
  if (rule !== undefined) return rule;
  if (isListedAs('landing-host', host) || isListedAs('file-host', host)) return LISTED_FILE_HOST;
  return isListedAs('platform', host) ? LISTED_PLATFORM : null;
}

function pathTenant({ path, query }, host, { depth, only, nameless = false }) {
  const id = ID_IN_QUERY.exec(query)?.[0] ?? '';
  if (only ? !only.test(path) : HOSTS_OWN_PAGE.test(path) && id === '') return null;
  const place = path.split('/', depth + 1).join('/');
  return { id: host + place.replace(/\/$/, '') + id, place, isNameless: nameless };
}

/**
 * Whose corner of a shared host the address is in, or null for a site's own page:
 * `{ id, place, isNameless }`, where `place` is the part of the path that the tenant holds.
 */
export function tenantOf(address) {
  const { domain, subdomain } = address;
  const host = address.host.startsWith('www.') ? address.host.slice(4) : address.host;
  const rule = pathRuleFor(host);
  const byPath = rule === null ? null : pathTenant(address, host, rule);
  if (byPath !== null) return byPath;

  // A private suffix as the whole host (s3.amazonaws.com) has its tenants in the path.
  if (address.isPrivateSuffix && address.host === address.suffix) {
    return pathTenant(address, host, LISTED_PLATFORM);
  }
  if (address.isPrivateSuffix) return { id: domain, place: '', isNameless: false };
  if (rule !== null || HOSTS_OWN_SUBDOMAIN.test(subdomain) || !isSubdomainHost(domain)) return null;
  return { id: host, place: '', isNameless: false };
}
