// The file is named in full because Node has a deprecated built-in of the same name.
import punycode from 'punycode/punycode.js';

/** One label of a host in its own script. Broken punycode stays as it is. */
export function unicodeLabel(label) {
  if (!label.startsWith('xn--')) return label;
  try {
    return punycode.decode(label.slice(4));
  } catch {
    return label;
  }
}
