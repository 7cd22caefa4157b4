// The words that the app, the server and the command must agree on.

export const LANGUAGES = ['en', 'hi', 'ta', 'te', 'kn'];
export const SCAN_TYPES = ['url', 'email'];
export const SCAN_SOURCES = ['manual', 'qr', 'share', 'browser', 'recheck'];

/** In days. `null` keeps scans for ever. */
export const RETENTION_CHOICES = [30, 90, 365, null];
