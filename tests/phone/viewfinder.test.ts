import { screen } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';

import { StampBand } from '@/src/components/StampBand';
import { links } from './fakes/linking';
import { gps } from './fakes/location';
import { isIos, phone } from './fakes/phone';
import { SCREEN } from './fakes/screen';
import { holdPhone } from './fakes/sensors';
import { atCamera, control, see, tap } from './support/app';
import { holdTime } from './support/waiting';

beforeEach(() => holdTime());

const isShown = (name) => screen.queryByRole('button', { name }) !== null;

function liveViewShape() {
  const { width, height } = StyleSheet.flatten(screen.UNSAFE_getByType(CameraView).props.style);
  return width / height;
}

/** How far the live band is turned, the width of the photo that it is laid out for, and whether the top is marked. */
function bandOrientation() {
  const band = screen.UNSAFE_getByType(StampBand);
  const [{ rotate }] = band.parent.props.style.transform;
  return [rotate, band.props.layout.canvas.width, screen.queryByText('Top of photo') !== null];
}

test('a tablet’s live view keeps the sensor’s shape when it is turned, also in Split View', async () => {
  await atCamera();
  for (const [width, height, windowWidth, shape] of [
    [1180, 820, 1180, 4 / 3],
    [820, 1180, 820, 3 / 4],
    [1180, 820, 585, 4 / 3],
  ]) {
    Dimensions.set({
      screen: { ...SCREEN, width, height },
      window: { ...SCREEN, width: windowWidth, height },
    });
    await holdPhone(width > height ? { x: 1 } : { y: 1 });
    expect(liveViewShape()).toBeCloseTo(shape);
    expect(bandOrientation()).toEqual(['0deg', shape > 1 ? 2560 : 1920, false]);
  }
});

test('a phone shows which way is up, and keeps to that when it is pointed at the floor', async () => {
  await atCamera();
  for (const [up, expected] of [
    [{ x: 1 }, ['90deg', 2560, true]],
    [{ x: -0.1, y: 0.2, z: 0.97 }, ['90deg', 2560, true]],
    [{ x: -0.9, y: 0.3 }, ['270deg', 2560, true]],
    [{ x: -0.1, y: -1 }, ['180deg', 1920, true]],
    [{ y: 0.8, z: 0.6 }, ['0deg', 1920, false]],
  ]) {
    await holdPhone(up);
    expect(bandOrientation()).toEqual(expected);
    expect(liveViewShape()).toBeCloseTo(3 / 4);
  }
});

if (!isIos)
  test('Back closes the tray’s preview, and only then the camera', async () => {
    async function pressBack() {
      DeviceEventEmitter.emit('hardwareBackPress');
      await phone.rest();
    }
    await atCamera();
    await tap('Shutter');
    await tap(/^Before photo 1/);
    await control('Close');
    await pressBack();
    expect([isShown('Close'), isShown('Shutter')]).toEqual([false, true]);
    await pressBack();
    await control('Take Before photo');
  });

test('with location services off, Open settings leads to their switch', async () => {
  gps.servicesOn = false;
  await atCamera();
  await tap('Open settings');
  if (isIos) await see(/Privacy & Security, and turn on Location Services/);
  expect(links.opened).toEqual(isIos ? [] : ['android.settings.LOCATION_SOURCE_SETTINGS']);
});

test.each(['denied', 'approximate'])(
  'with location %s, Open settings leads to the app’s page',
  async (permission) => {
    gps.permission = permission;
    await atCamera();
    await tap('Open settings');
    expect(links.opened).toEqual(['app settings']);
  },
);
