import { percentDecode } from '../address/parse-address.js';

export const APP_ENDING = /\.(?:apk|apkm|apks|xapk|ipa|mobileconfig)/;

// An `app` installs on a phone, and a `program` runs on a computer.
const INSTALLERS = [
  {
    kind: 'app',
    name: new RegExp(`[^/]${APP_ENDING.source}$`, 'i'),
    type: /android\.package-archive|apple-aspen-config/i,
  },
  {
    kind: 'program',
    name: /[^/]\.(?:bat|cmd|dmg|exe|hta|jar|lnk|msi|msix|pkg|ps1|scr|vbs)$/i,
    type: /x-msdownload|x-msdos-program|x-dosexec|portable-executable|x-msi|apple-diskimage|\/hta/i,
  },
];

/** 'app' or 'program' if a file's name (or path) or its media type says so, else null. */
export function fileKindOf(fileName, mediaType = '') {
  const decoded = percentDecode(fileName);
  return (
    INSTALLERS.find(({ name, type }) => name.test(decoded) || type.test(mediaType))?.kind ?? null
  );
}
