import { percentDecode } from '../address/parse-address.js';

const ACTION =
  /magic|reset|unsub|opt-?out|verif|confirm|activat|invit|approve|one-?time|passwordless|recover|(?:^|[^a-z])(?:otp|accept|decline|cancel|rsvp|oobcode)(?![a-z])/;
// A sign-in address is spent only by a secret, not by a long return path or campaign id.
const SIGN_IN = /log-?[io]n|sign-?in|auth(?!or\b)|callback|session|sso/;
const SECRET_PARAMETER =
  /[?&](?:[\w-]*(?:token|code|secret|signature|nonce|hash|ticket)|sig|key|otp|jwt)=[^&]{4}/;
const RANDOM_RUN = /[a-z0-9_=+-]{12,}/gi;

/** Mixed digits and letters, or a jumble of cases: not "reset-your-password-in-2024". */
function isToken(run) {
  const looksRandom = (part) =>
    /\d{10}/.test(part) ||
    (part.length >= 8 && /\d[a-z]|[a-z]\d{3}/i.test(part)) ||
    (part.match(/[a-z][A-Z]/g)?.length ?? 0) >= 4;
  return /^[0-9a-f-]{32,}$/i.test(run) || run.split(/[-_=]/).some(looksRandom);
}

/** Whether requesting the address might spend it: a word like "reset" together with a token. */
export function looksSingleUse({ subdomain, path, query }) {
  const place = percentDecode(path + query);
  const words = `${subdomain} ${place}`.toLowerCase();
  const hasSecret = SECRET_PARAMETER.test(words);
  if (!ACTION.test(words)) return hasSecret && SIGN_IN.test(words);
  return hasSecret || (place.match(RANDOM_RUN) ?? []).some(isToken);
}
