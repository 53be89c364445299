import type { Person } from '@garage/core/account/contracts';
import type { Message, Room } from '@garage/core/chat/contracts';
import { dayOf, type Day } from '@garage/core/measures/days';
import { MINUTE_MS } from '@garage/core/measures/time';
import type { Unsent } from './outbox';

const LONGEST_PAUSE_IN_RUN_MS = 5 * MINUTE_MS;

/** A message with what its neighbours decide about its look. A run is one sender's messages in quick succession. */
export interface Entry {
  message: Message;
  unsent?: Unsent;
  isMine: boolean;
  /** Set on the first message of each day. */
  opensDay: Day | null;
  isFirstUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

const dayOfMessage = ({ sentAt }: Message): Day => dayOf(new Date(sentAt));

const isOneRun = (earlier: Message | undefined, later: Message | undefined): boolean =>
  earlier !== undefined &&
  later?.sender.id === earlier.sender.id &&
  dayOfMessage(earlier) === dayOfMessage(later) &&
  Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < LONGEST_PAUSE_IN_RUN_MS;

/** Newest first, with what is unsent below everything else. */
export function entriesOf(me: Person, sent: Message[], outbox: Unsent[], onArrival: Room | undefined): Entry[] {
  const waiting = outbox.filter(({ id }) => !sent.some((message) => message.id === id)).reverse();
  const messages: Message[] = [
    ...waiting.map((unsent) => ({ ...unsent, seq: Infinity, sender: me, isRemoved: false, sentAt: unsent.writtenAt })),
    ...sent,
  ];
  const { readSeq = 0, lastSeq = 0 } = onArrival ?? {};
  const firstUnread = sent.filter(({ seq, sender }) => seq > readSeq && seq <= lastSeq && sender.id !== me.id).at(-1);

  return messages.map((message, index) => {
    const [earlier, later] = [messages[index + 1], messages[index - 1]];
    const day = dayOfMessage(message);
    return {
      message,
      unsent: waiting[index],
      isMine: message.sender.id === me.id,
      opensDay: earlier && dayOfMessage(earlier) >= day ? null : day,
      isFirstUnread: message === firstUnread,
      startsRun: !isOneRun(earlier, message),
      endsRun: !isOneRun(message, later),
    };
  });
}
