import { fireEvent, screen } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';

import { lens } from './fakes/camera';
import { isIos } from './fakes/phone';
import { atCamera, control, see, stampedPhotos, tap } from './support/app';
import { holdTime, until } from './support/waiting';

beforeEach(() => holdTime());

test('a matched shot keeps its match and caption, and a black frame takes neither', async () => {
  await atCamera();
  await tap('Caption');
  const field = await until(() => screen.getByDisplayValue(''));
  fireEvent.changeText(field, 'Oven');
  await tap('OK');
  await tap('Shutter');
  fireEvent.press(screen.getByRole('radio', { name: 'After' }));
  await tap('Match Before');
  await tap('Shutter');
  await see('1 of 1 matched');

  lens.flaws.push('black');
  await tap('Next photo');
  await tap('Shutter');
  await tap('OK');
  await control('Overlay Before photo 1, Oven, matched with After 1');
  const [before, after, black] = await stampedPhotos(3);
  expect([before, after, black]).toMatchObject([
    { caption: 'Oven', beforeId: null },
    { caption: 'Oven', beforeId: before.id, state: 'ready' },
    { deletedAt: expect.any(Number) },
  ]);
});

test('the torch reaches the camera, and each step of the zoom brings a usual lens closer', async () => {
  const props = () => screen.UNSAFE_getByType(CameraView).props;
  // How expo-camera turns its setting into a factor.
  const factor = () => (isIos ? 120 ** props().zoom : Math.max(1, 8 * props().zoom));
  await atCamera();
  await tap('Torch');
  expect([props().enableTorch, factor()]).toEqual([true, 1]);
  for (let step = 0; step < 4; step++) {
    const last = factor();
    await tap('Zoom in');
    expect(factor() / last).toBeCloseTo(1.6, 1);
  }
});
