import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A stretch of network in front of a service. `url` is the service's address by way of it. */
export async function startRelay(serviceUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(serviceUrl);
  const peers = new Map<Socket, Socket>();
  let state: 'open' | 'cut' | 'silent' = 'open';

  function forward(from: Socket, to: Socket) {
    peers.set(from, to);
    from.on('error', () => to.destroy()).on('close', () => peers.delete(from) && to.destroySoon());
    if (state === 'open') from.pipe(to);
  }
  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.resetAndDestroy();
    const far = connect({ host: hostname, port: Number(port || defaultPort), noDelay: true });
    forward(near, far);
    forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function cut() {
    state = 'cut';
    for (const socket of peers.keys()) socket.destroy();
  }

  return {
    url: Object.assign(new URL(serviceUrl), { host }).href,
    /** Closes every connection, and each new one. */
    cut,
    /** Connections stay open and new ones are taken, but nothing passes. */
    silence() {
      state = 'silent';
      for (const socket of peers.keys()) socket.unpipe();
    },
    mend() {
      if (state === 'silent') for (const [from, to] of peers) from.pipe(to);
      state = 'open';
    },
    [Symbol.dispose]() {
      cut();
      server.close();
    },
  };
}
