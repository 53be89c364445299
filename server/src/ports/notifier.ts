export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
  /** How long delivery is worth trying. */
  ttlSeconds?: number;
}

export interface PushReceipt {
  id: string;
  token: string;
}

export interface PushOutcome {
  /** Tokens whose devices no longer take pushes. */
  deadTokens: string[];
  /** Why any others failed, for the log. */
  failures: string[];
}

export interface Notifier {
  send(pushes: Push[]): Promise<PushOutcome & { receipts: PushReceipt[] }>;
  /** Some failures are known only a while after sending. */
  checkReceipts(receipts: PushReceipt[]): Promise<PushOutcome>;
}
