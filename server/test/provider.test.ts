import { eq } from 'drizzle-orm';

import { sandboxCheckouts } from '../src/database/schema';
import { postForm } from './support/client';
import { startWithCallbacks } from './support/portal';
import { providerContract } from './support/providerContract';

providerContract('sandbox', async () => {
  const server = await startWithCallbacks();
  const { db, provider } = server.backend;
  const pressing = (fields) => async (url) => {
    let response;
    const events = await server.hold(async () => (response = await postForm(url, fields)));
    return { callbacks: events.map(server.signed), returnedTo: response.headers.get('location') };
  };
  return {
    provider,
    baseUrl: server.url,
    close: server.close,
    onboard: pressing({}),
    pay: pressing({ action: 'pay' }),
    decline: pressing({ action: 'decline' }),
    refund: pressing({ action: 'refund' }),
    async charged(url) {
      const [{ state, total, currency }] = await db
        .select()
        .from(sandboxCheckouts)
        .where(eq(sandboxCheckouts.id, url.split('/').at(-1)));
      return state === 'paid' ? { total, currency } : null;
    },
  };
});
