import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eq } from 'drizzle-orm';
import { Database } from 'node-sqlite3-wasm';

import { photoKeys } from '@/core/wire/media';
import { beginSession } from '@/src/services/account/session';
import { createHttp } from '@/src/services/backend/http';
import { touched } from '@/src/services/database/changes';
import { openDatabase } from '@/src/services/database/database';
import { photos } from '@/src/services/database/schema';
import { mediaPath } from '@/src/services/store/paths';
import { syncOnce } from '@/src/services/sync/syncOnce';
import { filesIn } from '@/tests/support/fixtures';
import { connectionTo } from '@/tests/support/sqlite';
import { bytesFor, photoChange } from './changes';

function fileStoreOver(stored) {
  return {
    write: async (path, bytes) => void stored.set(path, Buffer.from(bytes)),
    exists: async (path) => stored.has(path),
    remove: async (path) => void stored.delete(path),
    async upload(path, url, headers) {
      const response = await fetch(url, { method: 'PUT', headers, body: stored.get(path) });
      return { status: response.status, body: await response.text() };
    },
  };
}

/**
 * The app's own services and SQL with files in memory, talking to a server over HTTP.
 * `onReply` is awaited between the server's answer and the app's reading of it; if it throws, the reply is lost.
 * With `documents`, it begins as a copy of that documents folder.
 */
export async function openDevice(url, { now = Date.now, newId = randomUUID, documents } = {}) {
  const copy = documents && join(tmpdir(), `${randomUUID()}.db`);
  const stored = new Map();
  if (documents) {
    fs.copyFileSync(join(documents, 'SQLite/jobs.db'), copy);
    for (const path of filesIn(documents)) stored.set(path, fs.readFileSync(join(documents, path)));
  }
  const sqlite = new Database(copy);

  const device = {
    stored,
    clockSkewMs: 0,
    onReply: async () => {},
    rows: (text, ...params) => sqlite.all(text, params),

    /** Keeps only what is on disk. */
    async restart() {
      const database = await openDatabase(connectionTo(sqlite));
      device.store = { database, files: fileStoreOver(stored), now: () => now() + device.clockSkewMs, newId };
    },

    async signIn({ token, account }) {
      const { signal } = new AbortController();
      device.accountId = account.userId;
      device.http = createHttp({
        baseURL: url,
        token: async () => token,
        signal: () => signal,
        onUnauthorized: async () => {},
      });
      device.http.defaults.proxy = false;
      device.http.interceptors.response.use((response) => device.onReply(response).then(() => response));
      await beginSession(device.store, account);
    },

    async sync() {
      while (await syncOnce(device));
    },

    /** A photo as the stamp queue leaves it. */
    async addPhoto(jobId, details) {
      const { store } = device;
      const id = newId();
      for (const key of photoKeys(id)) stored.set(mediaPath(key), bytesFor(key));
      await store.database.write(async (db) => {
        await db.insert(photos).values({
          ...photoChange({ id: jobId }, details).data,
          id,
          localUri: '',
          state: 'queued',
          updatedAt: store.now(),
        });
        await db
          .update(photos)
          .set({ state: 'ready', ...touched(photos, store.now()) })
          .where(eq(photos.id, id));
      });
      return id;
    },

    close() {
      sqlite.close();
      if (copy) fs.rmSync(copy);
    },
  };
  await device.restart();
  return device;
}
