// Hermes keeps no source for a function, so `npm run generate` bundles injected/ into a string.
export { PAGE_SCRIPT } from './page-script.generated';

/** Takes the keyboard away while a question is up. An inert page cannot take it back. */
export const HOLD_SCRIPT =
  'document.activeElement?.blur(); document.documentElement.inert = true; true;';
export const RELEASE_SCRIPT = 'document.documentElement.inert = false; true;';
