import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay in front of a database, which a test can cut, silence and mend. */
export async function startRelay(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  let isSilent = false;

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    if (!isSilent) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  const host = `127.0.0.1:${relay.address().port}`;
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.resetAndDestroy();
      sockets.clear();
    },
    /** As when a cable is pulled: every connection stays open, and nothing crosses it. */
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    mend() {
      isCut = isSilent = false;
    },
  };
}
