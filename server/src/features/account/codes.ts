import { createHmac, randomInt } from 'node:crypto';
import { accountErrors } from '@garage/core/account/contracts';
import type { Language } from '@garage/core/measures/languages';
import { DAY_MS, HOUR_MS, instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import { refund, spend, type Cap } from '../../platform/caps.ts';
import type { Context } from '../../platform/context.ts';
import { translatorFor } from '../../platform/translation.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const ATTEMPTS_PER_CODE = 5;

// Many phones share one address behind a mobile operator, so a client gets far more than a mailbox.
const SENDS_PER_CLIENT: Cap = { name: 'sends-per-client', limit: 200, windowMs: HOUR_MS };
const SENDS_PER_ADDRESS: Cap = { name: 'sends-per-address', limit: 10, windowMs: HOUR_MS };
const GUESSES_PER_CLIENT: Cap = { name: 'guesses-per-client', limit: 200, windowMs: HOUR_MS };
const GUESSES_PER_ADDRESS: Cap = { name: 'guesses-per-address', limit: 25, windowMs: DAY_MS };

interface Attempt {
  email: string;
  /** The network address that the request came from. */
  client: string;
}

// Keyed, because a million plain hashes can be tried at once.
const hashOf = ({ settings }: Context, email: string, code: string): Buffer =>
  createHmac('sha256', settings.secret).update(`sign-in:${email}:${code}`).digest();

export async function mailCode(context: Context, { email, client }: Attempt, language: Language): Promise<void> {
  await spend(context, SENDS_PER_CLIENT, client);
  await spend(context, SENDS_PER_ADDRESS, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: hashOf(context, email, code),
    attempts: 0,
    expiresAt: instantAfter(context.clock.now(), CODE_LIFETIME_MS),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();

  const i18n = translatorFor(language);
  try {
    await context.mailer.send({
      to: email,
      subject: i18n._('{code} is your Garage Roadside code', { code }),
      text: i18n._(
        'Your code is {code}. It works once, for ten minutes. If you did not ask for it, ignore this mail.',
        { code },
      ),
    });
  } catch (error) {
    // The error's text may quote the recipient.
    context.log.error({ reason: (error as { code?: string }).code }, 'A sign-in code could not be mailed');
    await refund(context, SENDS_PER_ADDRESS, email);
    throw accountErrors.mail_failed();
  }
}

/** Uses up the address's code, or throws `wrong_code`. */
export async function redeemCode(context: Context, { email, client }: Attempt, code: string): Promise<void> {
  // A guess is counted before it is compared, so that parallel guesses cannot outrun the caps.
  await spend(context, GUESSES_PER_CLIENT, client);
  await spend(context, GUESSES_PER_ADDRESS, email);
  const counted = await context.db
    .updateTable('signInCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('email', '=', email)
    .where('attempts', '<', ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', context.clock.now().toISOString())
    .returning('email')
    .executeTakeFirst();
  if (!counted) throw accountErrors.wrong_code();

  await context.db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('hash', '=', hashOf(context, email, code))
    .returning('email')
    .executeTakeFirstOrThrow(() => accountErrors.wrong_code());
  await refund(context, GUESSES_PER_CLIENT, client);
  await refund(context, GUESSES_PER_ADDRESS, email);
}
