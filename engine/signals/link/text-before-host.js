import { percentDecode } from '../../address/percent-decode.js';
import { asLatin } from '../../address/scripts.js';
import { brandSpeltIn } from '../../brands/brand-table.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { brandValues } from '../findings.js';

const POSES_AS_SITE = /^www\.|\.(?:com|in|org|net|gov|co)(?![a-z])/;

/** In https://bank.com@example.net the browser ignores everything before the @. */
export function textBeforeHost({ address, site }) {
  if (address.userInfo === '') return null;
  const signal = 'text-before-host';
  const text = asLatin(percentDecode(address.userInfo).toLowerCase());
  const brand = brandSpeltIn(text.split(/[^a-z0-9-]/)) ?? findKeywords(text)[0]?.keyword.brand;
  if (brand !== undefined && brand !== site.brand) {
    return { signal, floor: 94, risky: 'brand-before-host', values: brandValues(brand) };
  }
  const floor = POSES_AS_SITE.test(text) && !site.isFamiliar ? 85 : 45;
  return { signal, floor, unknown: 'text-before-host', risky: 'site-before-host' };
}
