import type { AiAnalyzer } from '../ports/aiAnalyzer.ts';
import type { Clock } from '../ports/clock.ts';
import type { Mailer } from '../ports/mailer.ts';
import type { Notifier } from '../ports/notifier.ts';
import type { PaymentProvider } from '../ports/paymentProvider.ts';
import type { Platform, PlatformSettings } from './platform.ts';

/** The outside world. A service that is not configured is null, and screens say so. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  notifier: Notifier | null;
  analyzer: AiAnalyzer | null;
  payments: PaymentProvider | null;
}

export interface ServerSettings extends PlatformSettings {
  /** Signs session tokens and keys the hashes of sign-in codes. */
  secret: string;
  /** Where users reach the website, for links that leave the app. */
  publicUrl: string;
  /** The exported website, if this server is to serve it. */
  websiteDir: string | null;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** Empty means the bundled outline alone. */
  mapStyleUrl: string;
  /** Other hosts that the style takes tiles, fonts or sprites from. */
  mapTileUrls: string[];
  /** What one session may ask of one process. */
  requestsPerMinute: number;
}

export interface Context extends Platform, Ports {
  settings: ServerSettings;
}
