import { isAbsolute, resolve } from 'node:path';

const SWITCH_WORDS = { 1: true, true: true, yes: true, 0: false, false: false, no: false };

function readSwitch(name, text) {
  const word = text.toLowerCase();
  if (!Object.hasOwn(SWITCH_WORDS, word)) throw new Error(`${name} must be 1 or 0.`);
  return SWITCH_WORDS[word];
}

function readCount(name, text) {
  if (!/^\d{1,9}$/.test(text)) throw new Error(`${name} must be a whole number, 0 or more.`);
  return Number(text);
}

export function readPort(name, text, Failure = Error) {
  if (/^\d+$/.test(text) && text <= 65535) return Number(text);
  throw new Failure(`${name} must be a whole number from 0 to 65535.`);
}

// The message never repeats the value, which may hold a password.
const urlWith =
  (...schemes) =>
  (name, text) => {
    const starts = schemes.map((scheme) => `${scheme}://`);
    if (starts.some((start) => text.startsWith(start)) && URL.canParse(text)) return text;
    throw new Error(`${name} must be an address that starts with ${starts.join(' or ')}`);
  };

const readWebAppUrl = (name, text) => urlWith('http', 'https')(name, text).replace(/\/+$/, '');

function readProxies(name, text) {
  const proxies = text.split(',').map((proxy) => proxy.trim());
  const isProxy = (proxy) => /^(loopback|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)$/i.test(proxy);
  if (proxies.every(isProxy)) return proxies;
  throw new Error(`${name} must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8.`);
}

/** Reads the environment. A wrong value stops the start with its name; it is never ignored. */
export function readSettings(env) {
  function setting(name, fallback, read = (_, text) => text) {
    const text = env[name]?.trim();
    return text ? read(name, text) : fallback;
  }

  return {
    host: setting('HOST', '127.0.0.1'),
    port: setting('PORT', 4000, readPort),
    dataDir: resolve(setting('DATA_DIR', 'data')),
    // Whether the database is the same one from whichever folder a command is run.
    isDatabasePinned: Boolean(setting('DATABASE_URL')) || isAbsolute(setting('DATA_DIR', '')),
    databaseUrl: setting('DATABASE_URL', undefined, urlWith('postgres', 'postgresql')),
    smtpUrl: setting('SMTP_URL', undefined, urlWith('smtp', 'smtps')),
    mailFrom: setting('MAIL_FROM', 'Url Safety Checker <no-reply@localhost>'),
    webAppUrl: setting('WEB_APP_URL', 'http://localhost:8081', readWebAppUrl),
    checksPerMinute: setting('CHECKS_PER_MINUTE', 120, readCount),
    trustProxy: setting('TRUST_PROXY', false, readProxies),
    offline: setting('OFFLINE', false, readSwitch),
    domainAge: setting('DOMAIN_AGE', false, readSwitch),
  };
}
