import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay in front of a database, which a test can cut and mend. */
export async function startRelay(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close());

  const host = `127.0.0.1:${relay.address().port}`;
  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.resetAndDestroy();
      sockets.clear();
    },
    mend: () => (isCut = false),
  };
}
