import { screen } from '@testing-library/react-native/pure';

import { PHONE_REDIRECT } from '@/core/wire/account';
import { photoKey } from '@/core/wire/media';
import { TRANSFER_TIMEOUT_MS } from '@/src/config/limits';
import { createBackendConnection } from '@/src/services/account/connection';
import { uploadMedia } from '@/src/services/backend/media';
import { backend, DEVELOPMENT_HOST, requestsTo } from './fakes/backend';
import { digestStringAsync } from './fakes/crypto';
import { disk } from './fakes/fileSystem';
import { links } from './fakes/linking';
import { changeSignalStrength, connectBy } from './fakes/network';
import { isIos, phone } from './fakes/phone';
import { returnFromBrowser } from './fakes/webBrowser';
import { control, openApp, see, tap } from './support/app';
import { launchWithPhoto, quit } from './support/pipeline';
import { holdTime, pass, until } from './support/waiting';

const SERVER = `http://${DEVELOPMENT_HOST}:4000`;

beforeEach(() => holdTime());

async function openSettings(row) {
  openApp();
  await tap('Settings');
  await tap(row);
}

/** Opens the sign-in pages, and gives the address that they end at. */
async function beginSignIn() {
  await openSettings(/Account/);
  await tap(/Continue with email/);
  const state = new URL(links.opened[0]).searchParams.get('state');
  return `${PHONE_REDIRECT}?code=grant&state=${state}`;
}

async function expectSignedInOnce() {
  await control(/office@example.com/);
  const [exchange, ...repeats] = requestsTo('/auth/token').map(({ data }) => JSON.parse(data));
  const challenge = await digestStringAsync('sha256', exchange.codeVerifier, { encoding: 'base64url' });
  expect([exchange.code, challenge, repeats]).toEqual([
    'grant',
    new URL(links.opened[0]).searchParams.get('code_challenge'),
    [],
  ]);
}

describe('signing in', () => {
  test('a development build finds the backend on the machine that serves it', async () => {
    await returnFromBrowser(await beginSignIn());
    await expectSignedInOnce();
    expect(new Set(backend.requests.map(({ baseURL }) => baseURL))).toEqual(new Set([SERVER]));
  });

  test('the offer to upload is seen, though the sign-in sheet is still closing', async () => {
    await launchWithPhoto();
    await quit();
    await returnFromBrowser(await beginSignIn());
    await see('Upload 1 job?');
    await tap('Not now');
    await expectSignedInOnce();
  });

  test('a user who left to fetch the code goes on with the same request', async () => {
    const redirect = await beginSignIn();
    await returnFromBrowser();
    await see(/Have your code/);
    await tap(/Continue with email/);
    expect(links.opened).toEqual([expect.stringContaining('resume=true'), links.opened[0]]);
    await returnFromBrowser(redirect);
    await expectSignedInOnce();
  });

  if (!isIos)
    test('the page that was left open can finish it, and a link from elsewhere cannot', async () => {
      const redirect = await beginSignIn();
      await returnFromBrowser();
      await returnFromBrowser(`${PHONE_REDIRECT}?code=other&state=other`);
      await returnFromBrowser(redirect);
      await expectSignedInOnce();
    });

  test('it finishes though the system closed the app meanwhile', async () => {
    const redirect = await beginSignIn();
    await returnFromBrowser();
    await quit();
    links.initial = redirect;
    openApp();
    await tap('Settings');
    await expectSignedInOnce();
  });
});

describe('on a poor connection', () => {
  test('changes of signal strength leave the back-off alone, and a new connection ends it', async () => {
    await returnFromBrowser(await beginSignIn());
    await expectSignedInOnce();
    await phone.rest();
    Object.assign(backend, { isDown: true, requests: [] });
    for (let second = 0; second < 40; second++) {
      changeSignalStrength();
      await pass(1000);
    }
    expect(requestsTo('/sync/pull')).toHaveLength(5);
    connectBy('WIFI');
    await until(() => expect(requestsTo('/sync/pull')).toHaveLength(6));
  });

  test('an upload that times out is aborted', async () => {
    const { store, photo } = await launchWithPhoto();
    const { http } = createBackendConnection(store);
    const failure = uploadMedia(http, store.files, photoKey(photo.id, 'stamped')).catch((error) => error);
    await until(() => expect(disk.uploads.size).toBe(1));
    await pass(TRANSFER_TIMEOUT_MS);
    expect([(await failure).message, disk.uploads.size]).toEqual(['The server cannot be reached.', 0]);
  });
});

describe('for a store', () => {
  test.each([
    ['a sandbox', {}, /These are test purchases/, 2],
    ['a production server', { isTest: false }, /Whoever runs your server gives it/, 0],
    ['no answer', { isDown: true }, /cannot be reached/, 0],
  ])(
    'with %s, Upgrade offers test purchases only if they would be accepted',
    async (_server, state, text, offers) => {
      Object.assign(backend, state);
      await openSettings(/Upgrade/);
      await see(text);
      await phone.rest();
      expect(screen.queryAllByRole('button', { name: /^Buy/ })).toHaveLength(offers);
    },
  );

  test('Settings links to the privacy policy and to deleting an account', async () => {
    await openSettings(/Privacy policy/);
    await tap(/Delete an account/);
    expect(links.opened).toEqual([`${SERVER}/privacy`, `${SERVER}/delete-account`]);
  });
});
