import ipaddr from 'ipaddr.js';

/** Whom a limit counts against: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function networkOf(ip) {
  // Some proxies append the caller's port, which changes with each connection.
  const bare = String(ip).replace(/^([\d.]+):\d+$|^\[(.+)\]:\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}
