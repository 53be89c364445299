import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';
import { listMessages, type Message, type MessagePage } from '@garage/core/chat/contracts';
import { SOCKET_PATH, type ServerFrame } from '@garage/core/chat/frames';
import { RoomFeed } from '@garage/core/chat/RoomFeed';
import type { User } from '../../dev/users.ts';

export async function until(isDone: () => unknown) {
  for (const deadline = Date.now() + 60_000; !(await isDone()); await sleep(10)) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${isDone}`);
  }
}

/** A socket that has not said hello. `closed` gives the close code. */
export async function openSocket(url: string) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const closed = new Promise<number>((resolve) => socket.on('close', resolve).on('error', () => undefined));
  await once(socket, 'open');
  return { socket, closed };
}

/** A socket that the server has declared ready. */
export async function connect(url: string, { token }: User, onFrame: (frame: ServerFrame) => unknown) {
  const connection = await openSocket(url);
  connection.socket.on('message', (data) => onFrame(JSON.parse(String(data))));
  connection.socket.send(JSON.stringify({ type: 'hello', token }));
  await once(connection.socket, 'message');
  return connection;
}

/** Records exactly what the server sends. */
export async function overhear(url: string, user: User) {
  const heard: Message[] = [];
  const connection = await connect(url, user, (frame) => frame.type === 'message' && heard.push(frame.message));
  const texts = () => heard.map(({ text }) => text);
  return { ...connection, heard, texts, hears: (text: string) => until(() => texts().includes(text)) };
}

/** Keeps a room as the app does. Hand the result to `connect`. */
export function roomFollower({ call }: Pick<User, 'call'>, roomId: string, onChange: (timeline: MessagePage) => void) {
  const feed = new RoomFeed({
    fetchPage: (before) => call(listMessages, { params: { roomId }, query: { before } }),
    onChange,
  });
  return (frame: ServerFrame) =>
    frame.type === 'message' ? feed.receive(frame.message) : frame.type === 'ready' && feed.refresh();
}
