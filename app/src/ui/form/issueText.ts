import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { z } from 'zod';
import type { ErrorTexts } from '../errorText';

const NAMED: Record<string, MessageDescriptor> = {
  bad_date: msg`Choose a real date.`,
  unstorable_text: msg`This has characters that cannot be stored. Type it again.`,
};

/** A schema's complaint as a sentence. A rule that names its complaint, such as `bad_vin`, is looked up in `texts`. */
export function issueText(issue: z.core.$ZodIssue, texts: ErrorTexts = {}): string {
  const named = texts[issue.message] ?? NAMED[issue.message];
  if (named) return i18n._(named);

  const isEmpty = issue.input === null || issue.input === undefined || issue.input === '';
  if (isEmpty) return t`This is required.`;
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    return issue.origin === 'string' ? t`Use at most ${limit} characters.` : t`This is too high.`;
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    return issue.origin === 'string' ? t`Use at least ${limit} characters.` : t`This is too low.`;
  }
  return issue.code === 'invalid_type' && issue.expected === 'int'
    ? t`Enter a whole number.`
    : t`This does not look right.`;
}
