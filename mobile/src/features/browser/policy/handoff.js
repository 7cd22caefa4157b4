// Links that are meant for another app. Each is rebuilt from what the person is shown, so the other
// app gets nothing more.
import { percentDecode, readDangerousCode, readIntent, readUpi, withoutInvisible } from '@engine';

import { valuesOf } from './place';

const LONGEST_LINK = 2048;
const LONGEST_NOTE = 160;
const MOST_RECIPIENTS = 5;
const PHONE_NUMBER = /^\+?\d{3,15}$/;
const WITH_EXTENSION = /^(.*?)(?:(?:;ext=|[,;pwx]+|ext)(\d{1,8}))?$/i;
const EMAIL_ADDRESS = /^[\w.+'-]{1,64}@[a-z\d.-]{1,190}$/i;
const TELEGRAM_NAME = /^[a-z]\w{3,31}$/i;
const INVITATION = /^[\w-]{8,40}$/;
const COORDINATES = /^-?\d{1,3}(?:\.\d+)?,-?\d{1,3}(?:\.\d+)?/;

// An iPhone has no chooser for upi:, so a shop names the app. Any other scheme becomes upi:.
const PAYMENT_APPS = /^(?:upi|tez|gpay|phonepe|paytm|paytmmp|bhim|credpay|amazonpay|mobikwik)$/;

const NEVER_OPENED = new RegExp(
  `^(?:${[
    // This app, the phone's own files and settings, and what only wraps another link.
    'urlsafetychecker|file|content|android-app|intent|package|settings|prefs|app-prefs|shortcuts',
    'about|blob|data|javascript|jar|view-source|ftp|wss?',
    // Other browsers, which would open a page unscreened.
    'googlechromes?|chrome|x-safari-.*|x-web-search|firefox.*|microsoft-edge.*|opera.*|brave|samsunginternet',
    // Apps that give a caller the screen.
    'anydesk|teamviewer.*|tvcontrol.*|rustdesk',
  ].join('|')})$`,
);

const refused = (what) => ({ refused: what });
const digitsOf = (text) => text.replace(/^\/\/|[\s().-]/g, '');
const firstOf = (query, name) => valuesOf(query, name)[0] ?? '';
const noteFrom = (text) => withoutInvisible(text.replace(/\s+/g, ' ')).slice(0, LONGEST_NOTE);

function queryFrom(values) {
  const pairs = Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function call(target) {
  // Codes such as *21*number# divert calls, and with them the bank's OTPs.
  if (/[*#]/.test(target)) return refused('dialCode');
  const [, number, extension] = WITH_EXTENSION.exec(digitsOf(target)) ?? [];
  if (!PHONE_NUMBER.test(number)) return refused('tel');
  const url = extension ? `tel:${number},${extension}` : `tel:${number}`;
  return { kind: 'tel', to: number, note: extension, url };
}

function sms(target, query) {
  const to = digitsOf(target);
  if (!PHONE_NUMBER.test(to)) return refused('sms');
  const body = firstOf(query, 'body');
  return { kind: 'sms', to, note: noteFrom(body), url: `sms:${to}${queryFrom({ body })}` };
}

function email(target, query) {
  const recipients = [target, ...valuesOf(query, 'to'), ...valuesOf(query, 'cc')]
    .flatMap((list) => list.split(/[,;]/))
    .map((address) => address.trim())
    .filter(Boolean);
  const isReadable = recipients.every((address) => EMAIL_ADDRESS.test(address));
  if (!isReadable || recipients.length > MOST_RECIPIENTS) return refused('mailto');
  const [subject, body] = ['subject', 'body'].map((name) => firstOf(query, name));
  const url = `mailto:${recipients.join(',')}${queryFrom({ subject, body })}`;
  return { kind: 'mailto', to: recipients.join(', '), note: noteFrom(subject), url };
}

const chat = (app, to, url, text = '') => ({ kind: 'chat', app, to, note: noteFrom(text), url });

function whatsApp(target, query) {
  const [code, phone, text] = ['code', 'phone', 'text'].map((name) => firstOf(query, name));
  const action = target.replaceAll('/', '').toLowerCase();
  if (action === 'chat' && INVITATION.test(code)) {
    return chat('WhatsApp', '', `whatsapp://chat${queryFrom({ code })}`);
  }
  const number = digitsOf(phone).replace(/^\+/, '');
  if (action !== 'send' || (number ? !PHONE_NUMBER.test(number) : !text)) return refused('app');
  const url = `whatsapp://send${queryFrom({ phone: number, text })}`;
  return chat('WhatsApp', number && `+${number}`, url, text);
}

function telegram(target, query) {
  const [domain, invite] = ['domain', 'invite'].map((name) => firstOf(query, name));
  const action = target.replaceAll('/', '').toLowerCase();
  if (action === 'join' && INVITATION.test(invite)) {
    return chat('Telegram', '', `tg://join${queryFrom({ invite })}`);
  }
  if (action !== 'resolve' || !TELEGRAM_NAME.test(domain)) return refused('app');
  return chat('Telegram', `@${domain}`, `tg://resolve${queryFrom({ domain })}`);
}

const storePage = (to, url) => (to ? { kind: 'store', to, url, needsTrust: true } : refused('app'));

function playStore(target, query) {
  const [id] = /^[a-z]\w*(?:\.\w+)+$/i.exec(firstOf(query, 'id')) ?? [];
  return storePage(id, `market://details?id=${id}`);
}

function appStore(target) {
  const [, id] = /\/(id\d{5,12})\/?$/.exec(target) ?? [];
  return storePage(id, `itms-apps://apps.apple.com/app/${id}`);
}

function mapPlace(target, query, scheme) {
  const [point = ''] = COORDINATES.exec(target) ?? COORDINATES.exec(firstOf(query, 'll')) ?? [];
  const q = noteFrom((firstOf(query, 'q') || firstOf(query, 'daddr')).replaceAll('+', ' '));
  if (!point && !q) return refused('app');
  const url =
    scheme === 'geo'
      ? `geo:${point || '0,0'}${queryFrom({ q })}`
      : `maps://${queryFrom({ ll: point, q })}`;
  return { kind: 'map', to: q || point, url };
}

const READERS = new Map([
  ['tel', call],
  ['telprompt', call],
  ['sms', sms],
  ['smsto', sms],
  ['mailto', email],
  ['whatsapp', whatsApp],
  ['tg', telegram],
  ['market', playStore],
  ['itms-apps', appStore],
  ['itms-appss', appStore],
  ['geo', mapPlace],
  ['maps', mapPlace],
]);

/** A payment's query may be signed, so it goes on as it is. One that reads two ways is refused. */
function payment({ payee, name, amount, autopay, isBroken }, link, scheme) {
  const [, path, query] = /^[^:]+:([^?]*)\?([^#]*)/.exec(link) ?? [];
  if (isBroken || !query) return refused('upi');
  const start = PAYMENT_APPS.test(scheme)
    ? `${scheme}:${path}`
    : `upi://${autopay ? 'mandate' : 'pay'}`;
  const isAutopay = Boolean(autopay);
  const url = `${start}?${query}`;
  return { kind: 'upi', to: payee, note: name, amount, isAutopay, needsTrust: isAutopay, url };
}

function readAppLink(link) {
  const [, name, target, query] = /^([a-z][a-z\d+.-]*):([^?&]*)[?&]?(.*)$/i.exec(link) ?? [];
  const scheme = name?.toLowerCase();
  if (scheme === 'itms-services') return refused('install');
  if (!scheme || link.length > LONGEST_LINK || NEVER_OPENED.test(scheme)) return refused('app');

  const danger = readDangerousCode(link)?.kind;
  if (danger === 'device-link') return refused('deviceLink');
  if (danger === 'app-file') return refused('install');
  const reader = READERS.get(scheme);
  if (reader) return reader(percentDecode(target), query, scheme);
  const upi = readUpi(link.split('#')[0]);
  if (upi) return payment(upi, link, scheme);
  // Such as the return from a sign-in, whose code the app needs whole.
  return { kind: 'app', to: scheme, url: scheme + link.slice(scheme.length), needsTrust: true };
}

/**
 * `{ kind, to, url, note?, needsTrust? }` for a link that may go on after a confirmation, otherwise
 * `{ refused }` with what to tell the person. Either may have an intent's unscreened `fallback`.
 */
export function readHandoff(url) {
  const intent = readIntent(url);
  if (!intent) return readAppLink(url);
  // Only its address is kept. Its package, component and extras could reach inside any app.
  const { link, fallback } = intent;
  if (/^https?:/i.test(link)) return { ...refused('app'), fallback: link };
  return { ...readAppLink(link), fallback };
}

function chatBehind({ host, path, query }) {
  const name = path.replace(/^\/|\/$/g, '');
  if (host === 'wa.me') return whatsApp('send', `phone=${name}&${query.slice(1)}`);
  if (host === 'api.whatsapp.com') return whatsApp(name, query);
  return host === 't.me' && !query ? telegram('resolve', `domain=${name}`) : null;
}

/** The chat that a web address stands for, or null. Without the app, the address itself loads. */
export function readChatLink(place) {
  const handoff = chatBehind(place.address);
  return handoff?.kind ? { ...handoff, fallback: place } : null;
}
