import type { Logger } from 'pino';
import type { PushSenders } from './alerts/senders';
import type { Database } from './database/connect';
import type { Mailer } from './mail/mailer';
import type { PurchaseCheckers } from './prime/checkers';
import type { SocialSignIn } from './social/providers';

/** Everything that routes and jobs reach outside themselves. The entry point hands it in. */
export interface Context {
  db: Database;
  log: Logger;
  now: () => Date;
  mailer: Mailer;
  pushSenders: PushSenders;
  purchaseCheckers: PurchaseCheckers;
  social: SocialSignIn | null;
}
