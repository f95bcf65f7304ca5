import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import {
  MAX_FIX_AGE_MS,
  type Fix,
  type LocationBlock,
  type ReceivedFix,
  type ReceiverState,
} from '@/core/stamp/fix';
import { followGpsClock, isInStep, UNKNOWN_GPS_CLOCK, withoutReceiver } from '@/core/stamp/gpsClock';
import { coalesce, withTimeout } from '@/src/utils/async';
import { createEmitter } from '@/src/utils/emitter';
import { logAs, logError } from '@/src/utils/log';
import { readMoment } from '../clocks/readClocks';
import { isInForeground, onAppStateChange, watchForeground } from '../device/foreground';
import { receiver } from '../device/receiver';

/** Neither system announces a change of permission or of location services, so both are polled. */
const CHECK_EVERY_MS = 1500;
/** iOS promises no cadence, so a fix is asked for well before the last one stops counting. */
const REFRESH_AFTER_MS = 30_000;
const RECEIVER_TIMEOUT_MS = 15_000;

export interface Tracker {
  /** Keeps the receiver on, in the foreground, until the returned function is called. Never prompts. */
  hold(): () => void;
  askPermission(): Promise<void>;
  state(): ReceiverState;
  /** The receiver's clock at the monotonic clock's zero, if it is known since the app last came to the front. */
  clockOrigin(): number | null;
  subscribe(listener: () => void): () => void;
}

async function readBlock(): Promise<LocationBlock | null> {
  const [permission, servicesOn] = await Promise.all([
    getForegroundPermissionsAsync(),
    hasServicesEnabledAsync(),
  ]);
  // Asked first, because with services off iOS reports every app as denied.
  if (!servicesOn) return 'servicesOff';
  if (!permission.granted) return 'permissionDenied';
  return permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
    ? 'approximateOnly'
    : null;
}

export function createTracker(): Tracker {
  const changed = createEmitter();
  let holds = 0;
  let stopPolling = () => {};
  let block: LocationBlock | null = null;
  let fixes: ReceivedFix[] = [];
  let heard = { clock: UNKNOWN_GPS_CLOCK, stillHolds: watchForeground() };
  let watch: { stop?: () => void; ended?: boolean; refreshing?: boolean } | null = null;

  const gpsClock = () => (heard.stillHolds() ? heard.clock : UNKNOWN_GPS_CLOCK);
  const isWanted = () => holds > 0 && isInForeground();

  function addFix(from: typeof watch, fix: Fix): void {
    if (from !== watch) return;
    const received = { ...fix, arrival: readMoment() };
    const oldest = received.arrival.monotonic - MAX_FIX_AGE_MS;
    fixes = [...fixes.filter(({ arrival }) => arrival.monotonic >= oldest), received];
    heard = { clock: followGpsClock(gpsClock(), received), stillHolds: watchForeground() };
    changed.emit();
  }

  /** The phone may be anywhere by the time the receiver is next on, so its fixes are forgotten. */
  function switchOff(): void {
    watch?.stop?.();
    watch = null;
    fixes = [];
    heard.clock = withoutReceiver(heard.clock);
  }

  function startWatch(): void {
    watch?.stop?.();
    const own: NonNullable<typeof watch> = {};
    const end = (error: unknown) => {
      logError('Watching the position', error);
      own.ended = true;
    };
    watch = own;
    receiver
      .watch((fix) => addFix(own, fix), end)
      .then((stop) => (own === watch ? (own.stop = stop) : stop()), end);
  }

  /** Also true until the fixes keep step, and while their clock and the phone's are apart. */
  const wantsFix = () =>
    !isInStep(gpsClock()) || Math.abs(Date.now() - (fixes.at(-1)?.timestamp ?? 0)) > REFRESH_AFTER_MS;

  function refreshIfWanted(): void {
    const own = watch;
    if (!own || own.refreshing || !wantsFix()) return;
    own.refreshing = true;
    withTimeout(receiver.freshFix(), RECEIVER_TIMEOUT_MS, 'No fix came.')
      .then((fix) => addFix(own, fix), logAs('Asking for a fix'))
      .finally(() => (own.refreshing = false));
  }

  const check = coalesce(async () => {
    if (isWanted()) await readBlock().then((read) => (block = read), logAs('Reading location settings'));
    if (!isWanted() || block) switchOff();
    else {
      if (!watch || watch.ended) startWatch();
      refreshIfWanted();
    }
    changed.emit();
  });

  function recheck(): void {
    if (!isWanted()) switchOff();
    void check();
  }

  return {
    hold() {
      if (holds++ === 0) {
        const timer = setInterval(() => isWanted() && void check(), CHECK_EVERY_MS);
        const unsubscribe = onAppStateChange(recheck);
        stopPolling = () => {
          clearInterval(timer);
          unsubscribe();
        };
      }
      recheck();
      return () => {
        if (--holds === 0) stopPolling();
        recheck();
      };
    },
    async askPermission() {
      // Android may pause the app for any request, even of what is granted, and a pause drops the warm fixes.
      const isBlocked = (await readBlock().catch(logAs('Reading location settings'))) !== null;
      // A refusal shows as a block on the next check.
      if (isBlocked) await requestForegroundPermissionsAsync().catch(logAs('Asking for location'));
      await check();
    },
    state: () => ({ block, fixes }),
    clockOrigin: () => gpsClock().origin,
    subscribe: changed.subscribe,
  };
}
