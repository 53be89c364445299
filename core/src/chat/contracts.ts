import { z } from 'zod';
import { person } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, text } from '../api/fields.ts';
import { position } from '../measures/geo.ts';
import { roomId } from './rooms.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_MINUTE = 60;
export const MESSAGES_PER_PAGE = 50;
export const LISTED_CONVERSATIONS = 300;
/** Counting stops here, and screens show "99+". */
export const MAX_UNREAD = 100;

const seq = z.int32().min(0);
const inRoom = z.object({ roomId });

const message = z.object({
  id,
  roomId: z.string(),
  /** Its place in the room, the same for everyone. */
  seq,
  sender: person,
  text: z.string(),
  location: position.nullable(),
  /** A removed message keeps its place and loses its content. */
  isRemoved: z.boolean(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

const roomHeader = z.object({
  title: z.string(),
  /** The other person, in a room of two. */
  person: person.nullable(),
  /** The screen that the header leads to: the community, the person or the help request. */
  route: z.string(),
  /** Whether the viewer may remove other people's messages. */
  isModerator: z.boolean().optional(),
});
export type RoomHeader = z.infer<typeof roomHeader>;

const room = roomHeader.extend({ id: z.string(), readSeq: seq, lastSeq: seq });
export type Room = z.infer<typeof room>;

const conversation = roomHeader.extend({
  id: z.string(),
  lastMessage: message.nullable(),
  unread: z.int(),
  activeAt: instant,
});
export type Conversation = z.infer<typeof conversation>;

const messagePage = z.object({
  /** Newest first. */
  messages: z.array(message),
  /** The room's newest `seq`, whether or not the reader may see that message. */
  head: seq,
  hasOlder: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePage>;

export const listConversations = endpoint({
  method: 'GET',
  path: '/chat/rooms',
  summary: `List your ${LISTED_CONVERSATIONS} most recent conversations, with unread counts`,
  response: z.array(conversation),
});

export const getRoom = endpoint({
  method: 'GET',
  path: '/chat/rooms/:roomId',
  summary: 'Read what a room is about',
  params: inRoom,
  response: room,
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/chat/rooms/:roomId/messages',
  summary: `Read a room's newest ${MESSAGES_PER_PAGE} messages, or those before a seq`,
  params: inRoom,
  query: z.object({ before: z.coerce.number<number>().pipe(seq).optional() }),
  response: messagePage,
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/chat/rooms/:roomId/messages',
  summary: 'Send a text or a location; the answer acknowledges it',
  params: inRoom,
  body: z
    .object({ id, text: text(MAX_MESSAGE_LENGTH).default(''), location: position.nullable().default(null) })
    .refine((draft) => draft.text !== '' || draft.location !== null, { path: ['text'], message: 'empty_message' }),
  response: message,
});
export type Draft = z.output<typeof sendMessage.body>;

export const markRoomRead = endpoint({
  method: 'PUT',
  path: '/chat/rooms/:roomId/read',
  summary: 'Say how far you have read',
  params: inRoom,
  body: z.object({ seq }),
});

export const removeMessage = endpoint({
  method: 'DELETE',
  path: '/chat/messages/:messageId',
  summary: 'Remove a message of your own, or any in a community that you lead',
  params: z.object({ messageId: id }),
});
