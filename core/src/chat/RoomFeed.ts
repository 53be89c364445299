import type { Message, MessagePage } from './contracts.ts';

/** Past this many pages, catching up starts afresh from the newest, and the rest becomes older history. */
const MAX_PAGES_CAUGHT_UP = 20;

interface Source {
  fetchPage: (before?: number) => Promise<MessagePage>;
  onChange: (timeline: MessagePage) => void;
}

/**
 * Keeps a reader's copy of a room: each message once, in order, with no holes. Live messages may come twice, out of
 * order or not at all, so a jump in `seq` is filled from history.
 */
export class RoomFeed {
  readonly #source: Source;
  #timeline: MessagePage | undefined;
  #queue: Promise<unknown> = Promise.resolve();

  constructor(source: Source) {
    this.#source = source;
  }

  /** After any time without a socket. It reads again what is held too, since some of that may have been removed. */
  refresh(): Promise<void> {
    return this.#change((held) => this.#newestDownTo(held?.messages.at(-1)?.seq ?? held?.head ?? Infinity));
  }

  receive(message: Message): Promise<void> {
    return this.#change(async (held) => {
      if (!held) return this.#source.fetchPage();
      if (message.seq <= held.head) {
        if (!message.isRemoved) return held;
        return { ...held, messages: held.messages.map((known) => (known.id === message.id ? message : known)) };
      }
      if (message.seq === held.head + 1) return { ...held, head: message.seq, messages: [message, ...held.messages] };
      return joined(await this.#newestDownTo(held.head), held);
    });
  }

  loadOlder(): Promise<void> {
    return this.#change(async (held) => (held ? this.#withOlder(held) : this.#source.fetchPage()));
  }

  async #newestDownTo(seq: number): Promise<MessagePage> {
    let timeline = await this.#source.fetchPage();
    for (let pages = 1; pages < MAX_PAGES_CAUGHT_UP && startOf(timeline) > seq; pages++) {
      timeline = await this.#withOlder(timeline);
    }
    return timeline;
  }

  async #withOlder(timeline: MessagePage): Promise<MessagePage> {
    if (!timeline.hasOlder) return timeline;
    const { messages, hasOlder } = await this.#source.fetchPage(startOf(timeline));
    return { ...timeline, hasOlder, messages: [...timeline.messages, ...messages] };
  }

  /** One change at a time, so that a slow page never overwrites a newer message. */
  #change(next: (held: MessagePage | undefined) => Promise<MessagePage>): Promise<void> {
    const change = this.#queue.then(async () => {
      this.#timeline = await next(this.#timeline);
      this.#source.onChange(this.#timeline);
    });
    this.#queue = change.catch(() => undefined);
    return change;
  }
}

/** The `seq` from which a timeline is complete. */
const startOf = ({ messages, hasOlder }: MessagePage): number => (hasOlder ? (messages.at(-1)?.seq ?? 0) : 0);

function joined(newer: MessagePage, older: MessagePage): MessagePage {
  const start = startOf(newer);
  if (start > older.head || start <= startOf(older)) return newer;
  const earlier = older.messages.filter(({ seq }) => seq < start);
  return { head: newer.head, hasOlder: older.hasOlder, messages: [...newer.messages, ...earlier] };
}
