const THREE_OR_MORE = /^(?!www\.[^.]+\.[^.]+$)[^.]+\.[^.]+\./;

/** A long run of subdomains pushes the real site's name off a phone's screen. */
export function manySubdomains({ address }) {
  return THREE_OR_MORE.test(address.subdomain) ? { signal: 'many-subdomains', floor: 25 } : null;
}
