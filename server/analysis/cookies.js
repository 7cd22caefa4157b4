import { CookieJar } from 'tough-cookie';

const MAX_COOKIES_PER_REPLY = 20;
const MAX_COOKIE_LENGTH = 4096;

const urlOf = ({ scheme, host, path }) => `${scheme}://${host}${path}`;

/** The cookies of one check. They are gone when it ends. */
export function createCookies() {
  const jar = new CookieJar(undefined, { looseMode: true });
  const received = new Set();

  return {
    headerFor: (address) => jar.getCookieStringSync(urlOf(address)),

    keep(address, setCookies = []) {
      for (const text of setCookies.slice(0, MAX_COOKIES_PER_REPLY)) {
        if (text.length > MAX_COOKIE_LENGTH) continue;
        const cookie = jar.setCookieSync(text, urlOf(address), { ignoreError: true });
        if (cookie) received.add(`${cookie.domain} ${cookie.cookieString()}`);
      }
    },

    /** Grows whenever a site has set something new, and so may answer differently. */
    get version() {
      return received.size;
    },
  };
}
