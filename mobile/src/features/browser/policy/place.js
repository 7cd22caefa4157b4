import { displayHost, parseAddress, percentDecode, verdictFor } from '@engine';
import { judgeLink, siteOf } from '@engine/judge';

// Sign-in redirects reach a few thousand characters. Longer ones would only stall the screening.
const LONGEST_ADDRESS = 16_384;

/** Where a web address is: its site and its name. Null for anything but a web address. */
export function locate(url) {
  const address = url.length <= LONGEST_ADDRESS ? parseAddress(url) : null;
  if (!address) return null;

  const { scheme, host, port, path, query, fragment } = address;
  const authority = port ? `${host}:${port}` : host;
  const origin = `${scheme}://${authority}`;
  const { id, isFamiliar } = siteOf(address);
  return {
    address,
    authority,
    origin,
    // User-info only ever disguises the host, so it is never shown, copied or loaded again.
    href: origin + path + query,
    url: origin + path + query + fragment,
    name: displayHost(host),
    siteId: id,
    isFamiliar,
  };
}

/** A place, with the engine's `judgement` of its address alone. */
export function screen(url) {
  const place = locate(url);
  if (!place) return null;
  const judgement = judgeLink(place.address.href);
  return { ...place, judgement: { ...judgement, verdict: verdictFor(judgement.phishingScore) } };
}

/** Every value of a query's parameter, decoded. Names are matched in any case. */
export function valuesOf(query, name) {
  const prefix = `${name.toLowerCase()}=`;
  return query
    .replace(/^\?/, '')
    .split('&')
    .map(percentDecode)
    .filter((pair) => pair.toLowerCase().startsWith(prefix))
    .map((pair) => pair.slice(prefix.length));
}
