import { fileKindOf } from '../../../engine/index.js';

const FILE_NAME = /filename\*?\s?=\s?(?:"([^"]*)|([^;]*))/gi;

function fileNamesOf(headers, path) {
  const disposition = headers['content-disposition'] ?? '';
  const named = [...disposition.matchAll(FILE_NAME)].map(([, quoted, bare]) => quoted ?? bare);
  if (named.length > 0) return named.map((name) => name.trim());
  // A page may be named after a file that it only describes.
  const isShown = /^text\//i.test(headers['content-type']) && !/^attachment/i.test(disposition);
  return isShown ? [] : [path];
}

function kindByContent(body) {
  const start = body.toString('latin1', 0, 2);
  if (start === 'PK' && body.includes('AndroidManifest.xml')) return 'app';
  return start === 'MZ' && body.includes('PE\0\0') ? 'program' : undefined;
}

/** 'app' or 'program' if the reply is one by its first bytes, its type or its file name. */
export function downloadKind({ headers, body }, path) {
  const names = ['', ...fileNamesOf(headers, path)];
  const declared = names.map((name) => fileKindOf(name, headers['content-type']));
  return kindByContent(body) ?? declared.find(Boolean);
}
