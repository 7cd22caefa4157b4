/** Of a list's outcomes, the highest code is the command's. */
export const EXIT_CODES = { safe: 0, failed: 1, usage: 2, unchecked: 3, unknown: 4, risky: 5 };

export class UsageError extends Error {
  exitCode = EXIT_CODES.usage;
}
