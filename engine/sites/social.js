import { percentDecode } from '../address/parse-address.js';

// Where each site's address names an account or a group.
const FIRST_SEGMENT = /^\/([^/]+)/;
const HANDLE_BY_DOMAIN = new Map([
  ...'facebook.com fb.com fb.me instagram.com threads.com threads.net x.com twitter.com tiktok.com pinterest.com'
    .split(' ')
    .map((domain) => [domain, /^\/(?:(?:p|people|pages|groups|stories)\/)?([^/]+)/]),
  ['youtube.com', /^\/(?:(?:c|user)\/)?([^/]+)/],
  ['linkedin.com', /^\/(?:in|company|posts)\/([^/_]+)/],
  ['reddit.com', /^\/(?:r|u|user)\/([^/]+)/],
  ['youtu.be', FIRST_SEGMENT],
  ['fb.watch', FIRST_SEGMENT],
]);
const MAIN_SITE = /^(?:www|m|web|mobile|[a-z]{2})?$/;
const SITES_OWN_PAGE =
  /^(?:log-?in(?:\.php)?|accounts?|signup|settings|help|about|legal|privacy|policies|recover)$/;

/** On a social site, the name of the account or the kind of post. Null for the site's own pages. */
export function socialHandleOf({ domain, subdomain, path }) {
  const handle = HANDLE_BY_DOMAIN.get(domain)?.exec(path)?.[1];
  if (handle === undefined || !MAIN_SITE.test(subdomain) || SITES_OWN_PAGE.test(handle))
    return null;
  return percentDecode(handle);
}
