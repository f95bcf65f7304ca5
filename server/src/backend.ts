import type { PurchaseVerifier } from './accounts/verifier';
import type { Mailer } from './auth/mailer';
import type { Config } from './config';
import type { Db } from './database/database';
import type { PaymentProvider } from './payments/provider';

/** All that the routes depend on. A part that the operator has not set up is null. */
export interface Backend {
  config: Config;
  db: Db;
  now(): number;
  startedAt: number;
  mailer: Mailer | null;
  verifier: PurchaseVerifier | null;
  provider: PaymentProvider | null;
}
