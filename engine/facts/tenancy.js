import { brandRegistering } from '../brands/brand-table.js';
import { withoutWww } from '../model/known-names.js';
import { PATH_HOSTS, SUBDOMAIN_HOSTS, TENANCY } from './shared-hosts.js';

const HOSTS_OWN_SUBDOMAIN = /^(?:www|login|accounts?|auth|signin|help|support)?$/;
const HOSTS_OWN_PAGE =
  /^\/(?:$|(?:log-?in|sign[-_]?(?:in|up)|settings|pricing|users\/sign_in)(?:\/|$))/;
// Where the path is the same for everyone, one of these says whose form or file it is.
const ID_IN_QUERY = /[?&;](?:c?id|resid|phone)=[^&]+/i;
const SUBDOMAIN_LISTS = ['subdomain-host', 'dynamic-dns', 'platform', 'file-host'];
const LISTED_FILE_HOST = { kind: TENANCY.file, depth: 3 };
const LISTED_PLATFORM = { kind: TENANCY.named, depth: 2 };

function isSubdomainHost(address, isListedAs) {
  const isListed = (kind) => isListedAs(kind, address.domain);
  if (SUBDOMAIN_HOSTS.has(address.domain)) return true;
  // The lists name dropbox.com as a whole, but blog.dropbox.com is no tenant.
  return SUBDOMAIN_LISTS.some(isListed) && brandRegistering(address) === null;
}

function pathRuleFor(host, isListedAs) {
  const rule = PATH_HOSTS.get(host);
  if (rule !== undefined) return rule;
  if (isListedAs('landing-host', host) || isListedAs('file-host', host)) return LISTED_FILE_HOST;
  return isListedAs('platform', host) ? LISTED_PLATFORM : null;
}

function pathTenant({ path, ownQuery }, host, { kind, depth, only }) {
  const id = ID_IN_QUERY.exec(ownQuery)?.[0] ?? '';
  if (only ? !only.test(path) : HOSTS_OWN_PAGE.test(path) && id === '') return null;
  const place = path.split('/', depth + 1).join('/');
  return { id: host + place.replace(/\/$/, '') + id, place, kind, label: '' };
}

const subdomainTenant = (id, label) => ({ id, place: '', kind: TENANCY.named, label });

/**
 * Whose corner of a shared host the address is in, or null for a site's own page:
 * `{ id, place, kind, label }`. The tenant chose `place` in the path, or `label` in the host.
 * The known names are passed in, so that training can use those that it has just built.
 */
export function tenantOf(address, { isListedAs }) {
  const { domain, name, subdomain } = address;
  const host = withoutWww(address.host);
  const rule = pathRuleFor(host, isListedAs);
  const byPath = rule === null ? null : pathTenant(address, host, rule);
  if (byPath !== null) return byPath;

  // A private suffix as the whole host (s3.amazonaws.com) has its tenants in the path.
  if (address.isPrivateSuffix && address.host === address.suffix) {
    return pathTenant(address, host, LISTED_PLATFORM);
  }
  if (address.isPrivateSuffix)
    return subdomainTenant(domain, subdomain ? `${subdomain}.${name}` : name);
  if (rule !== null || HOSTS_OWN_SUBDOMAIN.test(subdomain) || !isSubdomainHost(address, isListedAs))
    return null;
  return subdomainTenant(host, subdomain);
}
