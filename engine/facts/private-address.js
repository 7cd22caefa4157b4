import ipaddr from 'ipaddr.js';

// A name with no dot, or under an ending that only routers and offices use.
const PRIVATE_NAME =
  /^[^.]+$|\.(?:localhost|localdomain|local|internal|intranet|lan|home|corp|private|home\.arpa)$/;
// Set aside for examples. They stand for public addresses, and no device has one.
const EXAMPLE_IP = /^(?:192\.0\.2\.|198\.51\.100\.|203\.0\.113\.|\[2001:db8:)/;

/** Whether the address names the phone itself or a device beside it, such as the router. */
export function isPrivateAddress({ host, isIp }) {
  if (!isIp) return PRIVATE_NAME.test(host);
  if (EXAMPLE_IP.test(host)) return false;
  return ipaddr.process(host.replace(/^\[|\]$/g, '')).range() !== 'unicast';
}
