const KINDS = [
  {
    kind: 'app',
    type: /android\.package-archive|apple-aspen-config/,
    name: /\.(apk|apkm|apks|xapk|ipa|mobileconfig)$/i,
    starts: (body) =>
      body.toString('latin1', 0, 2) === 'PK' && body.includes('AndroidManifest.xml'),
  },
  {
    kind: 'program',
    type: /x-msdownload|x-msdos-program|x-dosexec|portable-executable|x-msi|apple-diskimage|\/hta/,
    name: /\.(bat|cmd|dmg|exe|hta|jar|lnk|msi|msix|pkg|ps1|scr|vbs)$/i,
    starts: (body) => body.toString('latin1', 0, 2) === 'MZ' && body.includes('PE\0\0'),
  },
];
const FILE_NAME = /filename\*?\s?=\s?(?:"([^"]*)|([^;]*))/gi;

function fileNamesOf(headers, path) {
  const disposition = headers['content-disposition'] ?? '';
  const named = [...disposition.matchAll(FILE_NAME)].map(([, quoted, bare]) => quoted ?? bare);
  if (named.length > 0) return named.map((name) => name.trim());
  // A page may be named after a file that it only describes.
  const isShown = /^text\//i.test(headers['content-type']) && !/^attachment/i.test(disposition);
  return isShown ? [] : [path];
}

/** 'app' or 'program' if the reply is one by its type, its file name or its first bytes. */
export function downloadKind({ headers, body }, path) {
  const contentType = headers['content-type']?.toLowerCase() ?? '';
  const fileNames = fileNamesOf(headers, path);
  return KINDS.find(
    ({ type, name, starts }) =>
      type.test(contentType) || fileNames.some((each) => name.test(each)) || starts(body),
  )?.kind;
}
