import { percentDecode, readUpi, withoutInvisible } from '@engine';

const LONGEST_LINK = 2048;
const LONGEST_NOTE = 160;
const PHONE_NUMBER = /^\+?\d{3,15}$/;
const EMAIL_ADDRESS = /^[\w.+-]{1,64}@[a-z\d.-]{1,190}$/i;

const refused = (what) => ({ refused: what });
const digitsOf = (text) => text.replace(/^\/\/|[\s().-]/g, '');

function valuesOf(query, name) {
  const prefix = `${name}=`;
  return query
    .split('&')
    .filter((pair) => percentDecode(pair).toLowerCase().startsWith(prefix))
    .map((pair) => percentDecode(pair).slice(prefix.length));
}

function queryWith(query, names) {
  const pairs = names.flatMap((name) => {
    const [value] = valuesOf(query, name);
    return value ? [`${name}=${encodeURIComponent(value)}`] : [];
  });
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

// Each link is rebuilt from what the person is shown, so the other app gets nothing more.
const READERS = {
  tel(target) {
    // Codes such as *21*number# divert calls, and with them the bank's OTPs.
    if (/[*#]/.test(target)) return refused('dialCode');
    const to = digitsOf(target);
    return PHONE_NUMBER.test(to) ? { to, url: `tel:${to}` } : refused('tel');
  },

  sms(target, query) {
    const to = digitsOf(target);
    if (!PHONE_NUMBER.test(to)) return refused('sms');
    const note = withoutInvisible(valuesOf(query, 'body')[0] ?? '').slice(0, LONGEST_NOTE);
    return { to, note, url: `sms:${to}${queryWith(query, ['body'])}` };
  },

  mailto(to, query) {
    if (!EMAIL_ADDRESS.test(to)) return refused('mailto');
    return { to, url: `mailto:${to}${queryWith(query, ['subject', 'body'])}` };
  },

  // A payment link is signed, so it cannot be rebuilt. One that reads two ways is refused.
  upi(target, query, url) {
    const { payee, name, amount } = readUpi(url);
    const isAmbiguous = ['pa', 'am'].some((field) => valuesOf(query, field).length > 1);
    if (!payee || isAmbiguous) return refused('upi');
    return { to: payee, note: name, amount, url };
  },
};

/**
 * Reads a link that is meant for another app: `{ kind, to, url, note?, amount? }` if it may go on
 * after a confirmation, otherwise `{ refused }` with what to tell the person.
 */
export function readHandoff(url) {
  const [, scheme, target, query] = /^(tel|sms|mailto|upi):([^?&]*)[?&]?(.*)$/i.exec(url) ?? [];
  if (!scheme) return refused(/^itms-services:/i.test(url) ? 'install' : 'app');

  const kind = scheme.toLowerCase();
  if (url.length > LONGEST_LINK) return refused(kind);
  return { kind, ...READERS[kind](percentDecode(target), query, url) };
}
