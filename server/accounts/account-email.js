import { readInput } from '../../engine/index.js';

/** The one spelling under which an address has its account, or undefined if it is no address. */
export function readAccountEmail(text) {
  const input = readInput(text, 'email');
  return input.type === 'email' ? input.target.toLowerCase() : undefined;
}
