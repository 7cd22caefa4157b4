const CREDENTIAL_WORDS =
  /log-?[io]n|sign-?in|passw(?:or)?d|netbanking|verif(?:y|ication)|(?:^|[^a-z])(?:e?kyc|otp)(?![a-z])/i;

export const asksForCredentials = ({ path }) => CREDENTIAL_WORDS.test(path);

/** Every site with accounts has such a page, so alone this stays within Safe. */
export function credentialPath({ address }) {
  return asksForCredentials(address) ? { signal: 'credential-path', floor: 20 } : null;
}
