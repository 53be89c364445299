import { z } from 'zod';
import { person, username } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, requiredText, TEXT_LIMITS } from '../api/fields.ts';

export const peopleErrors = defineErrors({
  yourself: [400, 'That is your own account.'],
  blocked_by_you: [409, 'You have blocked this person.'],
});

/** What someone is to the viewer. Nobody is told that they were blocked. */
const relation = z.enum(['self', 'stranger', 'asked_by_me', 'asking_me', 'friend', 'blocked']);
export type Relation = z.infer<typeof relation>;

const contact = person.extend({ relation });
export type Contact = z.infer<typeof contact>;

const ofPerson = z.object({ personId: id });

export const listContacts = endpoint({
  method: 'GET',
  path: '/people',
  summary: 'List your friends, the open requests both ways, and those you have blocked',
  response: z.array(contact),
});

export const getPerson = endpoint({
  method: 'GET',
  path: '/people/:username',
  summary: "Read someone's profile",
  params: z.object({ username: requiredText(TEXT_LIMITS.short) }),
  response: contact.extend({ sharedCommunities: z.array(z.object({ id, name: z.string() })) }),
});

export const requestFriend = endpoint({
  method: 'POST',
  path: '/friends',
  summary: 'Ask someone to be friends; if they have asked you, this accepts',
  body: z.object({ username }),
  response: contact,
});

export const acceptFriend = endpoint({
  method: 'PUT',
  path: '/friends/:personId',
  summary: 'Accept a friend request',
  params: ofPerson,
});

export const removeFriend = endpoint({
  method: 'DELETE',
  path: '/friends/:personId',
  summary: 'Remove a friend, decline their request, or take back yours',
  params: ofPerson,
});

export const openDirectChat = endpoint({
  method: 'PUT',
  path: '/direct-chats/:personId',
  summary: 'Open your conversation with someone',
  params: ofPerson,
  response: z.object({ roomId: z.string() }),
});

export const blockPerson = endpoint({
  method: 'PUT',
  path: '/blocks/:personId',
  summary: "Block someone: it ends your friendship and hides each one's messages, except yours where they are an admin",
  params: ofPerson,
});

export const unblockPerson = endpoint({
  method: 'DELETE',
  path: '/blocks/:personId',
  summary: 'Unblock someone',
  params: ofPerson,
});
