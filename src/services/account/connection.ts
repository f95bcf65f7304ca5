import type { SignInMethod } from '@/core/wire/account';
import { BACKEND_URL } from '@/src/config/backend';
import { createQueue } from '@/src/utils/async';
import { createEmitter, type Emitter } from '@/src/utils/emitter';
import { logAs } from '@/src/utils/log';
import { closeSession, eraseAccount, exchangeGrant, sendReceipt } from '../backend/accounts';
import { createHttp, type Http } from '../backend/http';
import { listenToServerClock, type ServerClockOrigin } from '../clocks/serverClock';
import { readSecret, writeSecret } from '../device/secrets';
import { eraseDevice } from '../settings/erase';
import type { Store } from '../store/store';
import { beginSession, loadSession, session, updateSession, type SyncSession } from './session';
import { openSignInPages, takeGrant } from './signIn';

const TOKEN = 'sessionToken';

/** The app's one line to the backend, and the session on it. */
export interface BackendConnection {
  http: Http;
  clockOrigin: ServerClockOrigin;
  /** Runs sync work for the signed-in account, if there is one and its session is good. A change of session aborts it. */
  withSyncSession<T>(work: (sync: SyncSession) => Promise<T>): Promise<T | null>;
  /** Resolves to the address that the pages return to, or null if the user comes back without finishing. */
  openSignIn(method: SignInMethod): Promise<string | null>;
  /** Resolves to whether this address signed the user in. */
  finishSignIn(returnUrl: string): Promise<boolean>;
  signOut(): Promise<void>;
  /** Hands a purchase to the server, which decides the plan. */
  redeem(receipt: string): Promise<void>;
  eraseOnServer(): Promise<void>;
  eraseOnDevice(): Promise<void>;
  onExpired: Emitter['subscribe'];
}

export function createBackendConnection(store: Store): BackendConnection {
  const enqueue = createQueue();
  const expired = createEmitter();
  let requests = new AbortController();
  // iOS keeps secrets through an uninstall, so a token without a session is from an earlier install.
  let token = loadSession(store)
    .then((current) => (current ? readSecret(TOKEN) : writeSecret(TOKEN, null).then(() => null)))
    .catch(logAs('Reading the session token'))
    .then((stored) => stored ?? null);

  const http = createHttp({
    baseURL: BACKEND_URL,
    token: () => token,
    signal: () => requests.signal,
    async onUnauthorized() {
      if ((await loadSession(store))?.expired !== false) return;
      await updateSession(store, { expired: true });
      expired.emit();
    },
  });

  /** Changes the session once no sync is running, so that none writes into another account's data. */
  function switchTo(next: string | null, change: () => Promise<unknown>): Promise<void> {
    requests.abort();
    return enqueue(async () => {
      requests = new AbortController();
      await token;
      await change();
      token = Promise.resolve(next);
      await writeSecret(TOKEN, next);
    });
  }

  const forgetSession = () => store.database.write((db) => session.set(db, null));

  return {
    http,
    clockOrigin: listenToServerClock(http),
    withSyncSession: (work) =>
      enqueue(async () => {
        const current = await loadSession(store);
        return current && !current.expired ? work({ store, http, accountId: current.account.userId }) : null;
      }),
    openSignIn: (method) => openSignInPages(http, method),
    async finishSignIn(returnUrl) {
      const grant = await takeGrant(returnUrl);
      if (!grant) return false;
      const granted = await exchangeGrant(http, grant);
      // The old token goes first: left beside a new session by a crash, it would send records to the wrong account.
      await switchTo(granted.token, () =>
        writeSecret(TOKEN, null).then(() => beginSession(store, granted.account)),
      );
      return true;
    },
    // Offline, the token is forgotten here and left to expire on the server.
    signOut: () =>
      switchTo(null, () =>
        forgetSession().then(() => closeSession(http).catch(logAs('Closing the session'))),
      ),
    redeem: async (receipt) => updateSession(store, { account: await sendReceipt(http, receipt) }),
    eraseOnServer: () => switchTo(null, () => eraseAccount(http).then(forgetSession)),
    eraseOnDevice: () => switchTo(null, () => eraseDevice(store)),
    onExpired: expired.subscribe,
  };
}
