// Links that a mere request could spend or set off: a sign-in, a reset, an approval, a secret note.

import { percentDecode } from '../address/parse-address.js';

const ACTION =
  /^(?:magic ?link|reset|unsub|opt ?(?:out|in)|verif|confirm|(?:de|re)?activat|invit|approv|one ?time|passwordless|recover|(?:set|new|create|change|forgot|forgotten) ?(?:pass|pwd)|log ?out|sign ?out|check ?in\b|(?:otp|accept|decline|reject|deny|cancel|rsvp|respond|delete|remove|revoke|claim|redeem|vote|validate|unlock|authori[sz]e|subscribe|secret|burn|esign|join)\b)/;
const SIGN_IN = /^(?:magic$|log ?[io]n|sign ?(?:in|up)|o?auth(?!or)|callback|session|sso|password)/;
// Under these, "reset" or "magic" is what the page is about, and not what it does.
const READING_MATTER =
  /^\/(?:[a-z]{2}(?:-[a-z]{2})?\/)?(?:products?|collections|blogs?|news|articles?|wiki|help|docs|tags?|category|search)\//;
const LONGEST_COMMAND = 3;

const SECRET_NAME = /^(?!.*(?:page|csrf|xsrf|next))(?:\w*token|tok|otp|jwt|ticket|nonce|oobcode)$/;
const MAYBE_SECRET_NAME = /(?:code|secret|signature|hash|key)$|^(?:sig|t|k)$/;
const COMMAND_NAME = /^(?:action|do|mode|op|cmd|task|type|response|answer|decision)$/;
const IDLE_NAME = /^(?:lang|locale|hl|ref|source|from|next|continue|return|redirect|page)/;
const JWT = /eyJ[\w-]{5,}\.eyJ[\w-]{5,}\./;

// A note or a file on these is destroyed by its first reader.
const BURN_AFTER_READING = new Set(
  `privnote.com onetimesecret.com pwpush.com yopass.se 1ty.me file.io safenote.co burnernote.com
  password.link privatebin.net scrt.link temp.pm read-once.info snote.app`.split(/\s+/),
);

/** Mixed digits and letters, or a jumble of cases: not "reset-your-password-in-2024". */
function isToken(text) {
  const looksRandom = (part) =>
    /\d{10}/.test(part) ||
    (part.length >= 8 && /\d[a-z]|[a-z]\d{3}/i.test(part)) ||
    (part.match(/[a-z][A-Z]/g)?.length ?? 0) >= 4;
  return /^[0-9a-f-]{32,}$/i.test(text) || text.split(/[^a-z\d]/i).some(looksRandom);
}

/** Whether a name of a few words, such as "approveLeave.aspx", has one that fits the pattern. */
function says(pattern, name) {
  const words =
    name
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  if (words.length > LONGEST_COMMAND + Number(name.includes('.'))) return false;
  return words.some((_, at) => pattern.test(words.slice(at).join(' ')));
}

function parametersOf({ ownQuery }) {
  return ownQuery
    .split(/[?&]/)
    .map((pair) => /^([^=]*)=?(.*)$/.exec(pair))
    .map(([, name, value]) => ({ name: name.toLowerCase(), value: percentDecode(value) }))
    .filter(({ name }) => name !== '' && !IDLE_NAME.test(name));
}

function isSpentByPath({ domain, subdomain, path }, parameters) {
  if (BURN_AFTER_READING.has(domain)) return path !== '/' || parameters.length > 0;
  const segments = READING_MATTER.test(path) ? [] : percentDecode(path).split(/[/;]/);
  const names = [...subdomain.split('.'), ...segments];
  if (names.some((name) => says(ACTION, name))) {
    const saysWhose = (segment) => isToken(segment) || /^\d+$|@/.test(segment);
    return parameters.length > 0 || segments.some(saysWhose);
  }
  // A sign-in address is spent only by a secret, not by a client's id or a return path.
  const isSecret = ({ name, value }) =>
    value.length >= 4 && (SECRET_NAME.test(name) || MAYBE_SECRET_NAME.test(name));
  const signInAt = segments.findIndex((name) => says(SIGN_IN, name));
  if (signInAt !== -1 && segments.slice(signInAt + 1).some(isToken)) return true;
  return names.some((name) => says(SIGN_IN, name)) && parameters.some(isSecret);
}

function isSpentByQuery(parameters) {
  const isCommand = ({ name, value }) =>
    COMMAND_NAME.test(name)
      ? says(ACTION, value) && parameters.length > 1
      : says(ACTION, name) && (parameters.length > 1 || isToken(value) || /^\d+$|@/.test(value));
  const isSecret = ({ name, value }) =>
    (SECRET_NAME.test(name) && value.length >= 4) || JWT.test(value);
  const has = (wanted) => parameters.some(({ name }) => name === wanted);
  return parameters.some(isSecret) || parameters.some(isCommand) || (has('code') && has('state'));
}

/**
 * What makes the address look single-use, or null: its 'path', which the site chose, or only its
 * 'query', which anyone can add to any link.
 */
export function singleUseBy(address) {
  const parameters = parametersOf(address);
  if (JWT.test(address.path) || isSpentByPath(address, parameters)) return 'path';
  return isSpentByQuery(parameters) ? 'query' : null;
}
