import ipaddr from 'ipaddr.js';

const LOCAL_NAME =
  /^[^.]+$|\.(?:localhost|localdomain|local|internal|intranet|lan|home|corp|private|home\.arpa)$/;

/** Whether the address names this phone or a device beside it, such as the router. */
export function isLocalAddress({ host, isIp }) {
  if (!isIp) return LOCAL_NAME.test(host);
  return ipaddr.process(host.replace(/^\[|\]$/g, '')).range() !== 'unicast';
}
