import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type ServerFrame } from '@garage/core/chat/frames';

const SOCKETS_PER_SESSION = 5;
/** What may wait for one reader, on top of what the system buffers. */
const MAX_BACKLOG_BYTES = 128 * 1024;

/** This process's sockets, by session. It knows nothing of rooms: the database says who gets each message. */
export class Readers {
  readonly #bySession = new Map<string, Set<WebSocket>>();
  readonly #owingPong = new WeakSet<WebSocket>();

  get sessionIds(): string[] {
    return [...this.#bySession.keys()];
  }

  get isEmpty(): boolean {
    return this.#bySession.size === 0;
  }

  add(sessionId: string, socket: WebSocket): void {
    const sockets = this.#bySession.get(sessionId) ?? new Set();
    this.#bySession.set(sessionId, sockets.add(socket));
    socket.on('pong', () => this.#owingPong.delete(socket));
    socket.on('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) this.#bySession.delete(sessionId);
    });

    // A phone that changes networks leaves dead sockets behind, so it is the oldest that goes.
    const [oldest] = sockets;
    if (oldest && sockets.size > SOCKETS_PER_SESSION) {
      sockets.delete(oldest);
      oldest.close(CLOSE_CODES.tooManySockets);
    }
    write(socket, encode({ type: 'ready' }));
  }

  send(sessionIds: string[], frame: ServerFrame): void {
    const bytes = encode(frame);
    for (const socket of this.#socketsOf(sessionIds)) write(socket, bytes);
  }

  close(sessionIds: string[], code: number): void {
    for (const socket of this.#socketsOf(sessionIds)) socket.close(code);
  }

  /** Drops whoever did not answer the last ping. Apps cannot see pings, so they get a frame as well. */
  checkPulse(): void {
    for (const socket of this.#socketsOf(this.sessionIds)) {
      if (this.#owingPong.has(socket)) socket.terminate();
      else socket.ping();
      this.#owingPong.add(socket);
    }
    this.send(this.sessionIds, { type: 'heartbeat' });
  }

  #socketsOf(sessionIds: string[]): WebSocket[] {
    return sessionIds.flatMap((sessionId) => [...(this.#bySession.get(sessionId) ?? [])]);
  }
}

const encode = (frame: ServerFrame): Buffer => Buffer.from(JSON.stringify(frame));

function write(socket: WebSocket, bytes: Buffer): void {
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
  else socket.send(bytes, { binary: false });
}
