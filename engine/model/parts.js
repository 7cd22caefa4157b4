import { LIST_BIT, withoutWww } from './known-names.js';

const RENTS_SUBDOMAINS = LIST_BIT['subdomain-host'] | LIST_BIT['dynamic-dns'];
const SHARES_PAGES = LIST_BIT['file-host'] | LIST_BIT.platform | LIST_BIT['landing-host'];

// The encoded tail of an international label reads as gibberish, whatever language it spells.
const PUNYCODE_LABEL = /xn--(?:([a-z0-9-]*)-)?[a-z0-9]*/g;
const readable = (labels) =>
  labels.includes('xn--') ? labels.replace(PUNYCODE_LABEL, '$1_') : labels;

/**
 * The parts of a parsed address that the model may see. The scheme, `www.` and a trailing slash are
 * left out, since in the training data they only tell how a row was collected. A host that rents
 * out subdomains counts as a suffix, so that its good name does not pass to its tenants.
 */
export function partsOf(address, knownNames) {
  const { host, path, query, isIp } = address;
  let { domain, name, suffix } = address;
  let subdomain = address.subdomain === 'www' ? '' : withoutWww(address.subdomain);
  const domainLists = knownNames.listsOf(domain);
  const lists = subdomain ? domainLists | knownNames.listsOf(host) : domainLists;
  const isRented = subdomain !== '' && (domainLists & RENTS_SUBDOMAINS) !== 0;
  if (isRented) {
    const dot = subdomain.lastIndexOf('.');
    suffix = domain;
    name = subdomain.slice(dot + 1);
    domain = `${name}.${suffix}`;
    subdomain = subdomain.slice(0, Math.max(dot, 0));
  }
  return {
    host,
    domain,
    suffix: isIp ? '' : suffix,
    name: isIp ? '' : readable(name),
    subdomain: readable(subdomain),
    path: path.endsWith('/') ? path.slice(0, -1) : path,
    query,
    isTenant: isRented || address.isPrivateSuffix,
    sharesPages: (lists & SHARES_PAGES) !== 0,
  };
}
