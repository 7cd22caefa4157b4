/** Anyone can own such an address, so it proves nothing either way. */
export function freeMail({ provider }) {
  return provider === 'free' ? { signal: 'free-mail', floor: 40, unknown: 'free-mail' } : null;
}
