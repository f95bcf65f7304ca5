import type { Http } from '../backend/http';
import { watchForeground } from '../device/foreground';

/** The server read its clock somewhere between request and answer, so a slow answer says too little. */
const MAX_ROUND_TRIP_MS = 10_000;

/** Gives the server's clock at the monotonic clock's zero, if it was heard since the app last came to the front. */
export type ServerClockOrigin = () => number | null;

/** Listens for the time in the answers to sync. It makes no request of its own. */
export function listenToServerClock(http: Http): ServerClockOrigin {
  const requests = new WeakMap<object, { sentAt: number; stillHolds(): boolean }>();
  let heard: { origin: number; stillHolds(): boolean } | null = null;

  http.interceptors.request.use((config) => {
    requests.set(config, { sentAt: performance.now(), stillHolds: watchForeground() });
    return config;
  });
  http.interceptors.response.use((response) => {
    const request = requests.get(response.config);
    const serverTime: unknown = response.data?.serverTime;
    if (typeof serverTime !== 'number' || !request?.stillHolds()) return response;
    const roundTripMs = performance.now() - request.sentAt;
    if (roundTripMs <= MAX_ROUND_TRIP_MS)
      heard = { origin: serverTime - request.sentAt - roundTripMs / 2, stillHolds: request.stillHolds };
    return response;
  });

  return () => (heard?.stillHolds() ? heard.origin : null);
}
