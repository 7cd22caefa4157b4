const FITS_ON_A_LINE = 24;

/** The address bar's text. Only `prefix` is ever cut, and from the front: `domain` stays whole. */
export function shownAddress({ address, name }) {
  const labels = name.split('.');
  const domainStart = labels.length - address.domain.split('.').length;
  const domain = labels.slice(domainStart).join('.');
  const prefix = [...name.slice(0, name.length - domain.length)];
  const room = Math.max(FITS_ON_A_LINE - domain.length, 2);
  return {
    prefix: prefix.length > room ? `…${prefix.slice(1 - room).join('')}` : prefix.join(''),
    domain: address.port ? `${domain}:${address.port}` : domain,
    isSecure: address.scheme === 'https',
  };
}
