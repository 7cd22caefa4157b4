import { createSocket } from 'node:dgram';
import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import packet from 'dns-packet';

const RESPONSE_CODES = { 'server-failure': 2, 'no-such-name': 3 };

/**
 * A DNS server on loopback. `zoneOf(name)` gives `{ A, AAAA, MX }`, 'no-such-name',
 * 'server-failure' or 'silence'.
 */
export async function startNameServer(zoneOf) {
  const socket = createSocket('udp4');
  socket.on('message', (message, { port, address }) => {
    const { id, questions } = packet.decode(message);
    const [{ name, type }] = questions;
    const zone = zoneOf(name.toLowerCase(), type);
    if (zone === 'silence') return;
    const answers = (zone[type] ?? []).map((data) => ({ name, type, ttl: 0, data }));
    const flags = packet.RECURSION_AVAILABLE | (RESPONSE_CODES[zone] ?? 0);
    socket.send(packet.encode({ type: 'response', id, flags, questions, answers }), port, address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');

  return {
    createResolver() {
      const resolver = new Resolver();
      resolver.setServers([`127.0.0.1:${socket.address().port}`]);
      return resolver;
    },
    close: () => socket.close(),
  };
}
