import { withoutWww } from './known-names.js';

// The encoded tail of an international label reads as gibberish, whatever language it spells.
const PUNYCODE_LABEL = /xn--(?:([a-z0-9-]*)-)?[a-z0-9]*/g;
const readable = (labels) =>
  labels.includes('xn--') ? labels.replace(PUNYCODE_LABEL, '$1_') : labels;

/**
 * The parts of a parsed address that the model may see. The scheme, `www.` and a trailing slash are
 * left out, since in the training data they only tell how a row was collected. So is the query:
 * honest rows seldom have one, and anyone can add one to any link. A host that rents out subdomains
 * counts as a suffix, so that its good name does not pass to its tenants.
 */
export function partsOf(address, tenant) {
  const { host, path, isIp, isPrivateSuffix } = address;
  let { domain, name, suffix } = address;
  let subdomain = address.subdomain === 'www' ? '' : withoutWww(address.subdomain);
  const isRented = tenant !== null && tenant.label !== '' && !isPrivateSuffix;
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
    isTenant: isRented || isPrivateSuffix,
    sharesPages: tenant !== null && tenant.label === '',
  };
}
