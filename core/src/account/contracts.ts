import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id } from '../api/fields.ts';
import { language } from '../measures/languages.ts';

const email = z.string().trim().toLowerCase().max(254).regex(z.regexes.email, 'bad_email');
const signInCode = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'bad_code');

/** People paste usernames with the `@` that screens show. */
export const username = z
  .string()
  .trim()
  .overwrite((typed) => typed.replace(/^@/, ''))
  .regex(/^[A-Za-z0-9_.-]{3,30}$/, 'bad_username');

/** What other users may know of an account. */
export const person = z.object({ id, username: z.string(), avatarId: id.nullable() });
export type Person = z.infer<typeof person>;

const profile = person.extend({ email: z.string(), language });
export type Profile = z.infer<typeof profile>;

export const accountErrors = defineErrors({
  wrong_code: [400, 'The code is wrong or has expired.'],
  mail_failed: [503, 'The code could not be sent. Try again shortly.'],
  account_suspended: [403, 'This account is suspended.'],
  username_taken: [409, 'That username is taken.'],
  unknown_username: [404, 'Nobody has that username.'],
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a sign-in code',
  public: true,
  body: z.object({ email, language: language.default('en') }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a code for a session; the first time, create the profile',
  public: true,
  body: z.object({ email, code: signInCode, language: language.default('en') }),
  response: z.object({ token: z.string(), profile, isNew: z.boolean() }),
});

export const signOut = endpoint({ method: 'POST', path: '/auth/sign-out', summary: 'End this session' });

export const getProfile = endpoint({
  method: 'GET',
  path: '/profile',
  summary: 'Read your profile',
  response: profile,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/profile',
  summary: 'Change your username or language',
  body: z.object({ username, language }).partial(),
  response: profile,
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/profile/deletion',
  summary: 'Delete your account and all its data, with a fresh code from /auth/code',
  body: z.object({ code: signInCode }),
});

export const uploadAvatar = endpoint({
  method: 'PUT',
  path: '/profile/avatar',
  summary: 'Replace your avatar with the photo in the body (application/octet-stream)',
  response: profile,
});

export const removeAvatar = endpoint({
  method: 'DELETE',
  path: '/profile/avatar',
  summary: 'Remove your avatar',
  response: profile,
});

export const downloadAvatar = endpoint({
  method: 'GET',
  path: '/avatars/:avatarId',
  summary: "Download a user's avatar",
  params: z.object({ avatarId: id }),
});
