import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = new Set(
  'private loopback linkLocal uniqueLocal carrierGradeNat unspecified'.split(' '),
);
const PRIVATE_NAME = /^[^.]+$|\.(?:local|localhost|lan|internal|home\.arpa)$/;

function isPrivate({ host, isIp }) {
  if (!isIp) return PRIVATE_NAME.test(host);
  return PRIVATE_RANGES.has(ipaddr.process(host.replace(/[[\]]/g, '')).range());
}

/** A number in place of a name. A router's or an office's own address is beyond the model. */
export function ipHost({ address }) {
  if (isPrivate(address)) {
    return { signal: 'private-address', floor: 45, modelCeiling: 45, unknown: 'private-address' };
  }
  if (!address.isIp) return null;
  return { signal: 'ip-address-host', floor: 60, unknown: 'ip-address', risky: 'risky-ip-address' };
}
