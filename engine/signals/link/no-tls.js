/** The model never sees the scheme, which in its data only tells how a row was collected. */
export function noTls({ address }) {
  return address.scheme === 'http' ? { signal: 'no-tls', floor: 0, points: 3 } : null;
}
