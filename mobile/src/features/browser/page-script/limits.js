/** In characters. The library's patch drops longer messages on Android, and the policy everywhere. */
export const LONGEST_MESSAGE = 16_384;
