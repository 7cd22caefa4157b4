import ipaddr from 'ipaddr.js';

const WEB_PORTS = new Set([80, 443, 8080, 8443]);
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
// Numbered like a public host, but on Azure it is the machine's own control service.
const AZURE_WIRE_SERVER = '168.63.129.16';

export const isWebPort = (port) => WEB_PORTS.has(port);

/**
 * True only for an ordinary address on the public internet. Every IPv6 form that carries an IPv4
 * address (mapped, compatible, NAT64, 6to4, Teredo, ISATAP) is refused, whatever it carries.
 */
export function isPublicAddress(ip) {
  if (ipaddr.IPv4.isValidFourPartDecimal(ip)) {
    return ipaddr.IPv4.parse(ip).range() === 'unicast' && ip !== AZURE_WIRE_SERVER;
  }
  if (!ipaddr.IPv6.isValid(ip)) return false;
  const address = ipaddr.IPv6.parse(ip);
  return address.match(GLOBAL_IPV6) && address.range() === 'unicast' && !isIsatap(address);
}

const isIsatap = ({ parts }) => (parts[4] & 0xfcff) === 0 && parts[5] === 0x5efe;
