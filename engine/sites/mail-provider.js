import { isListedAs } from '../model/model.js';

// Named here so that a provider which a brand owns (gmail.com) never passes for that brand.
const FREE_PROVIDERS = new Set(
  `gmail.com googlemail.com googlegroups.com outlook.com outlook.in hotmail.com live.com live.in
  msn.com yahoo.com yahoo.in yahoo.co.in yahoo.co.jp ymail.com rediffmail.com rediff.com icloud.com
  me.com aol.com proton.me protonmail.com zohomail.in zohomail.com zoho.com mail.com gmx.com
  yandex.com bsnl.in dataone.in sancharnet.in airtelmail.in vsnl.com vsnl.net sify.com`.split(
    /\s+/,
  ),
);

/** 'free' or 'disposable' where anyone can get an address at this host, else null. */
export function mailProviderOf({ host, domain }, { brand, registry }) {
  if (FREE_PROVIDERS.has(host) || FREE_PROVIDERS.has(domain)) return 'free';
  if (brand !== null || registry !== null) return null;
  const isListed = (kind) => isListedAs(kind, host) || isListedAs(kind, domain);
  if (isListed('disposable-mail')) return 'disposable';
  return isListed('free-mail') ? 'free' : null;
}
