import { percentDecode } from '../address/parse-address.js';

/**
 * An Android `intent:` link as `{ link, fallback?, namesApp }`, or null for any other link.
 * Android opens `link`, and the fallback only if no app takes that.
 */
export function readIntent(text) {
  const [, address, fields] = /^intent:(.*?)#Intent(;.*)$/is.exec(text) ?? [];
  if (fields === undefined) return null;
  const valueOf = (name) => {
    const [, value] = new RegExp(`;${name}=([^;]+)`, 'i').exec(fields) ?? [];
    return value && percentDecode(value);
  };
  const scheme = valueOf('scheme');
  return {
    link: scheme ? `${scheme}:${address}` : address,
    fallback: valueOf('S\\.browser_fallback_url'),
    namesApp: Boolean(scheme ?? valueOf('package')),
  };
}
