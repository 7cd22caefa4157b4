import { parseAddress } from '../../../engine/index.js';

const MAX_ADDRESS_LENGTH = 8192;
const MAX_HOST_LENGTH = 253;
// Turning a host into punycode takes quadratic time, so one long name could stall the server.
const MAX_NON_ASCII = 500;

/** An address as a site wrote it, or null if it is not a web address or is absurdly long. */
export function resolveAddress(written, base) {
  if (written.length > MAX_ADDRESS_LENGTH) return null;
  if (written.replace(/[ -~]/g, '').length > MAX_NON_ASCII) return null;
  const address = parseAddress(written, base?.href);
  return address?.host.length <= MAX_HOST_LENGTH ? address : null;
}
