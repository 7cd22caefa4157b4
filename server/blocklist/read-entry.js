import {
  hasWebScheme,
  parseAddress,
  readLink,
  refang,
  withoutInvisible,
} from '../../engine/index.js';

// A range of IP addresses, or a wildcard in a path: as one page, neither would ever match.
const PATTERN = /^[\d.]+\/\d\d?$|\/\*$/;

/** `{ address, isWholeHost }`, or null if the text is not one whole address. */
export function readEntry(written) {
  const text = refang(withoutInvisible(written))
    .replace(/^(https?:\/\/)?\*?\./i, '$1')
    .replace(/^([\d.]+)\/32$/, '$1')
    .replace(/^((?:https?:\/\/)?[^/]+)\/\*$/i, '$1');
  const hasScheme = hasWebScheme(text);
  // Unlike a message, a list is not searched: a title that names a site must not block it.
  const isWholeAddress = !text.includes('\ufffd') && (hasScheme || !/\s|^[^/]*@/.test(text));
  const link = isWholeAddress && !PATTERN.test(text) ? readLink(text) : {};
  if (!link.target) return null;
  return { address: parseAddress(link.target), isWholeHost: !hasScheme && !/[/?]/.test(text) };
}
