// The engine's light half: reading input, verdict bands, wording and a scan's fields. It loads no
// model, so the app can import it before its first screen. judge.js is the other half.

export { displayHost, readableAddress } from './address/display-host.js';
export { parseAddress, percentDecode } from './address/parse-address.js';
export { readDangerousCode } from './facts/dangerous-code.js';
export { fileKindOf } from './facts/file-kind.js';
export { readIntent } from './facts/intent-link.js';
export { readUpi } from './facts/payment-link.js';
export { isPrivateAddress } from './facts/private-address.js';
export { SECRET_KINDS, secretKindOf } from './facts/secret-field.js';
export { defang, refang, withoutInvisible } from './input/clean-text.js';
export { readInput } from './input/read-input.js';
export { hasWebScheme, readLink } from './input/read-link.js';
export {
  copyrightNoticeIn,
  endpointsWrittenIn,
  linkTargetOf,
  LOGO_HINT,
  squeeze,
  SUMMARY_LIMITS,
  tidy,
  wholeSummary,
} from './page/summary.js';
export { isAlarm, warningText, warningTitle } from './message/warning.js';
export * from './scan.js';
export * from './verdict.js';
export {
  aboutLanguage,
  errorText,
  fill,
  LANGUAGES,
  reasonText,
  serverTexts,
  signalName,
} from './wording.js';
