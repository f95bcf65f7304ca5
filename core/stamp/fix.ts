import { isOnEarth, NO_PLACE, type NoGpsReason, type StampPlace } from './facts';

export const MAX_FIX_AGE_MS = 60_000;
/** A receiver's clock may run slightly ahead of the phone's. */
export const MAX_FIX_LEAD_MS = 2_000;
export const MAX_FIX_ACCURACY_M = 100;

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the receiver made the fix, not when the app received it. */
  timestamp: number;
  mocked: boolean;
}

export type LocationBlock = Extract<NoGpsReason, 'permissionDenied' | 'servicesOff' | 'approximateOnly'>;

export interface ReceiverState {
  /** What keeps the receiver from giving a usable fix, if the system says so. */
  block: LocationBlock | null;
  fixes: readonly Fix[];
}

/** Why a fix does not count at an instant, or null if it does. */
function faultOf(fix: Fix, instant: number): NoGpsReason | null {
  const age = instant - fix.timestamp;
  const accuracy = fix.accuracyM ?? NaN;
  if (fix.mocked) return 'mocked';
  if (!(age <= MAX_FIX_AGE_MS && age >= -MAX_FIX_LEAD_MS)) return 'tooOld';
  if (!(accuracy > 0 && accuracy <= MAX_FIX_ACCURACY_M && isOnEarth(fix.lat, fix.lng))) return 'tooWeak';
  return null;
}

/** The position that a photo taken at `instant` carries: the newest fix that counts, or why there is none. */
export function placeAt({ block, fixes }: ReceiverState, instant: number): StampPlace {
  // Reversed first, so that of two fixes with one timestamp the later arrival wins.
  const newestFirst = [...fixes].reverse().sort((a, b) => b.timestamp - a.timestamp);
  const fix = newestFirst.find((candidate) => faultOf(candidate, instant) === null);
  if (fix) {
    const { lat, lng, accuracyM } = fix;
    return {
      lat,
      lng,
      accuracyM,
      fixAgeMs: Math.max(0, Math.round(instant - fix.timestamp)),
      noGpsReason: null,
    };
  }
  const [newest] = newestFirst;
  return { ...NO_PLACE, noGpsReason: block ?? (newest ? faultOf(newest, instant) : 'searching') };
}
