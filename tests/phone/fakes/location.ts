import { showPermissionPrompt } from './appState';
import { isIos, phone } from './phone';

export const Accuracy = { Balanced: 3, High: 4, Highest: 5 };
/** How far an Android phone must move, by default, before it reports again. */
const DEFAULT_DISTANCE_M = { 3: 100, 4: 50, 5: 25 };

export const HARBOUR = { latitude: -33.868824, longitude: 151.209296, accuracy: 8 };

export const gps = phone.state(() => ({
  /** `precise`, `approximate`, `denied` or `undecided`. */
  permission: 'precise',
  servicesOn: true,
  /** Null where there is no signal. */
  position: HARBOUR,
  mocked: false,
  /** What a fix made now is dated. By default the receiver repeats the phone's clock. */
  clock: () => Date.now(),
  watches: new Set(),
  prompts: 0,
}));

const isGranted = () => ['precise', 'approximate'].includes(gps.permission);
const hasSignal = () => isGranted() && gps.servicesOn && gps.position !== null;

const reading = () => ({
  coords: gps.permission === 'precise' ? gps.position : { ...gps.position, accuracy: 2000 },
  timestamp: gps.clock(),
  ...(isIos ? {} : { mocked: gps.mocked }),
});

export async function getForegroundPermissionsAsync() {
  const precise = gps.permission === 'precise';
  if (isIos)
    return { granted: isGranted() && gps.servicesOn, ios: { accuracy: precise ? 'full' : 'reduced' } };
  return { granted: isGranted(), android: { accuracy: precise ? 'fine' : isGranted() ? 'coarse' : 'none' } };
}

export async function requestForegroundPermissionsAsync() {
  gps.prompts += 1;
  await showPermissionPrompt(gps.permission === 'undecided');
  if (gps.permission === 'undecided') gps.permission = 'precise';
  return getForegroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => gps.servicesOn;

function requireAccess({ mayShowUserSettingsDialog }) {
  if (!isGranted()) throw new Error('Not authorized to use location services');
  if (!isIos && mayShowUserSettingsDialog !== false)
    throw new Error('Location request failed due to unsatisfied device settings');
}

export async function getCurrentPositionAsync(options) {
  requireAccess(options);
  return hasSignal() ? reading() : new Promise(() => {});
}

/** A phone that stands still is silent on iOS, and on Android unless the distance filter is off. */
export async function watchPositionAsync(options, onPosition, onError) {
  requireAccess(options);
  const repeats = !isIos && (options.distanceInterval ?? DEFAULT_DISTANCE_M[options.accuracy]) === 0;
  let last = null;
  const report = () => {
    if (!gps.watches.has(watch) || !hasSignal() || (last === gps.position && !repeats)) return;
    last = gps.position;
    onPosition(reading());
  };
  const timer = setInterval(report, 1000);
  const watch = {
    onError,
    report,
    remove() {
      clearInterval(timer);
      gps.watches.delete(watch);
    },
  };
  gps.watches.add(watch);
  setImmediate(report);
  return { remove: watch.remove };
}

export function moveTo(position) {
  gps.position = position;
  gps.watches.forEach((watch) => watch.report());
}

/** An error ends a watch. Only iOS says so. */
export function failWatches() {
  for (const watch of [...gps.watches]) {
    watch.remove();
    if (isIos) watch.onError?.('Cannot obtain current location');
  }
}

phone.onExit(() => gps.watches.forEach((watch) => watch.remove()));
