import { sandboxVerifier } from './accounts/verifier';
import { createMailer } from './auth/mailer';
import type { Backend } from './backend';
import type { Config } from './config';
import type { Db } from './database/database';
import { createSandboxProvider } from './payments/sandbox/provider';

/** Where adapters for an app store and a card processor are plugged in. */
export function assembleBackend(config: Config, db: Db, now: () => number = Date.now): Backend {
  return {
    config,
    db,
    now,
    startedAt: now(),
    mailer: createMailer(config),
    verifier: config.sandbox ? sandboxVerifier(now) : null,
    provider: config.sandbox ? createSandboxProvider(config, db) : null,
  };
}
