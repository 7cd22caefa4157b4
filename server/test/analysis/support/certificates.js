import { createSecureContext } from 'node:tls';
import { generate } from 'selfsigned';

const DAY_MS = 24 * 60 * 60 * 1000;
const DNS_NAME = 2;

const certify = (name, options) =>
  generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - 2 * DAY_MS),
    ...options,
  });

/** A new certificate authority. `flaw` is 'expired', 'wrong-name', 'self-signed' or undefined. */
export async function createAuthority() {
  const root = await certify('Test authority', {
    extensions: [{ name: 'basicConstraints', cA: true }],
  });

  async function contextFor(host, flaw) {
    const name = flaw === 'wrong-name' ? 'someone-else.example' : host;
    const { private: key, cert } = await certify('Test site', {
      ca: flaw === 'self-signed' ? undefined : { key: root.private, cert: root.cert },
      notAfterDate: new Date(Date.now() + (flaw === 'expired' ? -DAY_MS : DAY_MS)),
      extensions: [{ name: 'subjectAltName', altNames: [{ type: DNS_NAME, value: name }] }],
    });
    return createSecureContext({ key, cert });
  }

  return { ca: root.cert, contextFor };
}
