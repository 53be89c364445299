import { t } from '@lingui/core/macro';
import type { Check } from '@garage/core/assistant/contracts';

const LIMITS = { note: 1000, description: 600 };

// Half of an emoji cannot go into an address.
const shortened = (text: string, limit: number): string =>
  text.length <= limit ? text : `${text.slice(0, limit - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;

/** The owner's words and what the assistant made of them, for a workshop to read. */
export function bookingNote({ description, causes, damage = [] }: Check): string {
  const findings = [
    ...damage.map(({ area, repair }) => `${area} (${repair})`),
    ...causes.map(({ title }) => title),
  ].join('; ');
  const parts = [shortened(description, LIMITS.description), findings && t`The AI assistant suggested: ${findings}`];
  return shortened(parts.filter(Boolean).join('\n'), LIMITS.note);
}
