import type { AlertData } from '@elevenfold/core/api/devices';

export interface Alert extends AlertData {
  title: string;
  body: string;
  /** A phone that is out of reach until then never gets it. */
  expiresAt: Date;
}

/** What a gateway made of one alert. `dead` means that the token will never work again. */
export type Handover =
  | { outcome: 'sent' | 'dead' }
  | { outcome: 'refused'; reason: string }
  | { outcome: 'later'; reason: string; afterSeconds?: number };

export interface PushSender {
  /** Rejects when the gateway cannot be reached, which counts as `later`. */
  send(token: string, alert: Alert): Promise<Handover>;
}
