import { readInput } from '../../engine/input/read-input.js';

/** The one spelling under which an address has its account, or undefined if it is no address. */
export function readAccountEmail(text) {
  const input = readInput(text, 'email');
  return input.type === 'email' ? input.target.toLowerCase() : undefined;
}
