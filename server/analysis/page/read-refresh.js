const REFRESH = /^([\d.]+)(?:[\s;,]+(?:url\s*=\s*)?(.*))?$/is;

/** Reads a Refresh header or a meta refresh as browsers do: `{ seconds, target }`, or null. */
export function readRefresh(content) {
  const [, delay, written] = REFRESH.exec(content.trim()) ?? [];
  if (!written) return null;
  const [quote] = written;
  const target = quote === '"' || quote === "'" ? written.split(quote, 2)[1] : written;
  return { seconds: Number.parseInt(delay, 10) || 0, target };
}
