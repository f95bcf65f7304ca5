// The whole app, driven by its controls.
import { fireEvent, render, screen } from '@testing-library/react-native/pure';

import { App } from '@/App';
import * as launching from '@/src/services/store/launch';
import { phone } from '../fakes/phone';
import { AlertWindow } from '../fakes/presenting';
import { idleRows } from './pipeline';
import { pass, until } from './waiting';

const openings = jest.spyOn(launching, 'openStore');

export const openApp = () =>
  render(
    <>
      <App />
      <AlertWindow />
    </>,
  );

/** The store that the running app opened. */
export const appStore = () => openings.mock.results.at(-1).value;

export const see = (text) => until(() => screen.getAllByText(text));

export const control = (name) => until(() => screen.getByRole('button', { name, disabled: false }));

export async function tap(name) {
  fireEvent.press(await control(name));
  await phone.rest();
}

export async function startJob() {
  openApp();
  await tap('New job');
  await control('Take Before photo');
}

export async function openCamera() {
  await tap('Take Before photo');
  await control('Shutter');
}

export const atCamera = () => startJob().then(openCamera);

/** Every photo's row, once `count` photos have been through the stamp queue. */
export async function stampedPhotos(count) {
  const store = await appStore();
  return until(async () => {
    // Stamping waits for a pause in the shooting.
    await pass(250);
    const rows = await idleRows(store);
    expect(rows).toHaveLength(count);
    return rows;
  });
}
