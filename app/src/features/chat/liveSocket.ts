import { CLOSE_CODES, HEARTBEAT_MS, SOCKET_PATH, type ServerFrame } from '@garage/core/chat/frames';
import { onReconnect } from '../../platform/connection';
import { onForeground } from '../../platform/foreground';
import { serverUrl } from '../../platform/serverUrl';
import { expireToken, useSession } from '../../platform/session';

const RETRY_MS = { first: 500, longest: 20_000 };
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

type Listener = (frame: ServerFrame) => unknown;

const listeners = new Set<Listener>();
let socket: WebSocket | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** Hears the server's frames. The app has one socket, open for as long as anything listens. */
export function listenToChat(listener: Listener): () => void {
  listeners.add(listener);
  if (!socket) connect();
  return () => {
    listeners.delete(listener);
    // The next screen usually begins to listen in the same moment.
    setTimeout(() => listeners.size === 0 && hangUp());
  };
}

export const tellListeners = (frame: ServerFrame): Promise<unknown> =>
  Promise.all(Array.from(listeners, (listener) => listener(frame)));

function connect(): void {
  hangUp();
  const token = useSession.getState()?.token;
  if (!token || listeners.size === 0) return;

  const opened = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  socket = opened;
  // On Android, closing does nothing to a socket that is still connecting.
  opened.onopen = () => (socket === opened ? opened.send(JSON.stringify({ type: 'hello', token })) : opened.close());
  opened.onmessage = ({ data }) => {
    if (socket !== opened) return;
    failures = 0;
    // A mobile network can swallow a connection without closing it.
    connectAfter(SILENCE_MS);
    void tellListeners(JSON.parse(String(data)) as ServerFrame);
  };
  opened.onclose = ({ code }) => {
    if (socket !== opened) return;
    socket = null;
    if (code === CLOSE_CODES.unauthorized) return expireToken(token);
    // Spread out, so that a restarted server is not met by everyone at once.
    connectAfter(Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** failures++) * (0.5 + Math.random()));
  };
  connectAfter(RETRY_MS.longest);
}

function connectAfter(ms: number): void {
  clearTimeout(timer);
  timer = setTimeout(connect, ms);
}

function hangUp(): void {
  clearTimeout(timer);
  const closing = socket;
  socket = null;
  closing?.close();
}

onReconnect(connect);
onForeground(connect);
useSession.subscribe((now, before) => {
  if (now?.token !== before?.token) connect();
});
