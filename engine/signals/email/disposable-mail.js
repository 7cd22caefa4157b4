/** Honest people use throwaway inboxes too, so this stops short of Risky. */
export function disposableMail({ provider }) {
  if (provider !== 'disposable') return null;
  return { signal: 'disposable-mail', floor: 65, unknown: 'disposable-mail' };
}
