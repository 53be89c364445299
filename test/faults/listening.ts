import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';
import { listMessages } from '@garage/core/chat/contracts';
import { SOCKET_PATH, type ServerFrame } from '@garage/core/chat/frames';
import type { Deployment } from './deployment.ts';
import type { Driver } from './drivers.ts';

const RECONNECT_MS = 300;

async function catchUp(driver: Driver, before?: number): Promise<void> {
  const { client, roomId, received } = driver;
  const { messages, hasOlder } = await client().call(listMessages, { params: { roomId }, query: { before } });
  for (const { id } of messages) received.add(id);
  if (hasOlder) await catchUp(driver, messages.at(-1)?.seq);
}

/** Keeps a chat socket open, and reads the history only when the server says `ready`. The result stops it. */
export function listen({ nextUrl }: Deployment, driver: Driver): () => void {
  let socket: WebSocket;
  let isStopped = false;

  function open() {
    if (isStopped) return;
    const mine = (socket = new WebSocket(nextUrl().replace('http', 'ws') + SOCKET_PATH));
    mine.on('open', () => mine.send(JSON.stringify({ type: 'hello', token: driver.token })));
    mine.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerFrame;
      if (frame.type === 'message') driver.received.add(frame.message.id);
      if (frame.type === 'ready') catchUp(driver).catch(() => mine.terminate());
    });
    mine.on('error', () => undefined).on('close', () => void sleep(RECONNECT_MS).then(open));
  }

  open();
  return () => {
    isStopped = true;
    socket.terminate();
  };
}
