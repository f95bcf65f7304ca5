import { clocksAgree, type Clocks, type Moment } from './clockCheck';
import { metresBetween } from './distance';
import { isOnEarth, NO_PLACE, type NoGpsReason, type StampPlace } from './facts';

export const MAX_FIX_AGE_MS = 60_000;
/** A receiver's clock may run slightly ahead of the phone's. */
const MAX_FIX_LEAD_MS = 2_000;
export const MAX_FIX_ACCURACY_M = 100;

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the receiver made the fix, not when the app received it. */
  timestamp: number;
  mocked: boolean;
}

export interface ReceivedFix extends Fix {
  arrival: Moment;
}

export type LocationBlock = Extract<NoGpsReason, 'permissionDenied' | 'servicesOff' | 'approximateOnly'>;

export interface ReceiverState {
  /** What keeps the receiver from giving a usable fix, if the system says so. */
  block: LocationBlock | null;
  fixes: readonly ReceivedFix[];
}

const isFresh = (ageMs: number) => ageMs <= MAX_FIX_AGE_MS && ageMs >= -MAX_FIX_LEAD_MS;

/** By the receiver's own clock once that is known, so that a wrong clock on the phone neither ages nor revives a fix. */
function ageOf({ timestamp, arrival }: ReceivedFix, { monotonic, gps, server }: Clocks): number {
  const sinceArrival = monotonic - arrival.monotonic;
  const phone = arrival.phone + sinceArrival;
  const mayUsePhone = server === null || (clocksAgree(phone, server) && isFresh(phone - timestamp));
  const ageMs = (gps ?? (mayUsePhone ? phone : server)) - timestamp;
  return isFresh(ageMs) ? Math.max(ageMs, sinceArrival) : ageMs;
}

interface AgedFix extends Fix {
  ageMs: number;
}

const isPosition = ({ accuracyM, lat, lng }: Fix) => (accuracyM ?? 0) > 0 && isOnEarth(lat, lng);

/** Why a fix does not count, or null if it does. */
function faultOf(fix: AgedFix): NoGpsReason | null {
  if (fix.mocked) return 'mocked';
  // One from the future shows a slow clock, not a lost signal. The next few settle it.
  if (!isFresh(fix.ageMs)) return fix.ageMs < 0 ? 'searching' : 'tooOld';
  return isPosition(fix) && Number(fix.accuracyM) <= MAX_FIX_ACCURACY_M ? null : 'tooWeak';
}

/** Whether the phone cannot be at both. */
const rulesOut = (newer: Fix, fix: Fix) =>
  !newer.mocked &&
  isPosition(newer) &&
  metresBetween(newer, fix) > Number(newer.accuracyM) + Number(fix.accuracyM);

/** The position that a photo taken now carries: the newest fix that counts, or why there is none. */
export function placeAt({ block, fixes }: ReceiverState, clocks: Clocks): StampPlace {
  // Reversed first, so that of two fixes of one age the later arrival wins.
  const newestFirst = fixes
    .map((fix) => ({ ...fix, ageMs: ageOf(fix, clocks) }))
    .reverse()
    .sort((a, b) => a.ageMs - b.ageMs);
  const at = newestFirst.findIndex((candidate) => faultOf(candidate) === null);
  const [newest] = newestFirst;
  const fix = newestFirst[at];
  if (!fix) return { ...NO_PLACE, noGpsReason: block ?? (newest ? faultOf(newest) : 'searching') };
  if (newestFirst.slice(0, at).some((newer) => rulesOut(newer, fix)))
    return { ...NO_PLACE, noGpsReason: 'tooWeak' };
  const { lat, lng, accuracyM, ageMs } = fix;
  return { lat, lng, accuracyM, fixAgeMs: Math.round(ageMs), noGpsReason: null };
}
