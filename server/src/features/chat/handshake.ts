import type { WebSocket } from '@fastify/websocket';
import { hasCode } from '@garage/core/api/errors';
import { CLOSE_CODES, helloFrame } from '@garage/core/chat/frames';
import type { Authenticate } from '../../platform/api.ts';
import type { Readers } from './readers.ts';

const HELLO_WITHIN_MS = 10_000;

function tokenIn(frame: Buffer): string | null {
  try {
    return helloFrame.parse(JSON.parse(frame.toString())).token;
  } catch {
    return null;
  }
}

/** Waits for a socket's one frame, and makes it a reader if that names a live session. */
export function greet(socket: WebSocket, authenticate: Authenticate, readers: Readers): void {
  const deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  socket.once('close', () => clearTimeout(deadline));

  socket.once('message', (frame: Buffer) => {
    const token = tokenIn(frame);
    if (token === null) return socket.close(CLOSE_CODES.malformed);
    socket.once('message', () => socket.close(CLOSE_CODES.malformed));
    authenticate(token).then(
      ({ sessionId }) => {
        if (socket.readyState !== socket.OPEN) return;
        clearTimeout(deadline);
        readers.add(sessionId, socket);
      },
      (error: unknown) =>
        socket.close(hasCode(error, 'unauthorized') ? CLOSE_CODES.unauthorized : CLOSE_CODES.tryLater),
    );
  });
}
