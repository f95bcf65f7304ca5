/** Runs in the page: a receiver that the test moves. Its fixes follow the page's own clock unless they are dated. */
export function installReceiver() {
  const listeners = new Set();
  navigator.geolocation.watchPosition = (listener) => listeners.add(listener).size;
  navigator.geolocation.getCurrentPosition = () => {};
  window.reportFix = (latitude, longitude, timestamp = Date.now()) =>
    listeners.forEach((listener) => listener({ coords: { latitude, longitude, accuracy: 5 }, timestamp }));
}

/** Runs in the page: three fixes by a clock of the receiver's own, which now reads `instant`. */
export async function reportFixesInStep([lat, lng, instant]) {
  const origin = instant - performance.now();
  for (let fix = 0; fix < 3; fix++) {
    await new Promise((passed) => setTimeout(passed, 600));
    window.reportFix(lat, lng, origin + performance.now());
  }
}
