import { phone } from './phone';

const sensor = phone.state(() => ({ listeners: new Set() }));

export const Accelerometer = {
  addListener(listener) {
    sensor.listeners.add(listener);
    return { remove: () => sensor.listeners.delete(listener) };
  },
};

/** Holds the phone so that the sky lies along this vector: x to its right, y to its top, z out of its screen. */
export async function holdPhone(up) {
  sensor.listeners.forEach((listener) => listener({ x: 0, y: 0, z: 0, ...up }));
  await phone.rest();
}
