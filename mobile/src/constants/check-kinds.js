/** What can be checked. Each `kind` is also an entry that the engine's readInput knows. */
export const CHECK_KINDS = [
  { kind: 'link', icon: 'link' },
  { kind: 'email', icon: 'mail' },
  { kind: 'qr', icon: 'maximize' },
];
