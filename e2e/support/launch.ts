import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import sirv from 'sirv';

/** Serves a folder on a free loopback port, as any static file server would. Nothing is cached, so going offline hides nothing. */
export async function serveFolder(folder) {
  const server = createServer(
    sirv(folder, { setHeaders: (response) => response.setHeader('cache-control', 'no-store') }),
  );
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://localhost:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Chromium with one JPEG as its camera's picture. */
export async function launchWithCamera(jpeg, executablePath = process.env.CHROME_PATH, moreArgs = []) {
  const folder = await mkdtemp(join(tmpdir(), 'camera-'));
  const feed = join(folder, 'feed.mjpeg');
  await writeFile(feed, jpeg);
  const browser = await chromium.launch({
    executablePath,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feed}`, ...moreArgs],
  });
  browser.on('disconnected', () => rm(folder, { recursive: true, force: true }));
  return browser;
}
