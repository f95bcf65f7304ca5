import { eq } from 'drizzle-orm';

import type { Backend } from '../backend';
import { accounts } from '../database/schema';
import { removeAccountFiles } from '../media/disk';
import { closeCheckouts } from '../payments/closeCheckouts';

/** Its sessions, records, links and payments go with its row. */
export async function eraseAccount(backend: Backend, accountId: string): Promise<void> {
  await closeCheckouts(backend, accountId, 'all');
  await backend.db.delete(accounts).where(eq(accounts.id, accountId));
  await removeAccountFiles(backend.config, accountId);
}
