const KIND_BY_ENDING = new Map([
  ...['bank.in', 'fin.in', 'bank', 'sbi'].map((ending) => [ending, 'bank']),
  ...['gov.in', 'nic.in', 'mil.in', 'gov', 'mil', 'gov.uk', 'gov.au', 'gov.sg', 'gc.ca'].map(
    (ending) => [ending, 'government'],
  ),
]);

/** 'bank' or 'government' where the public cannot register names, else null. */
export function closedRegistryOf({ suffix, isPrivateSuffix }) {
  const ending = isPrivateSuffix ? suffix.split('.').slice(-2).join('.') : suffix;
  return KIND_BY_ENDING.get(ending) ?? null;
}
