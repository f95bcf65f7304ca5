import { inPhase, type Phase } from './jobs';
import { metresBetween, type Position } from './stamp/distance';
import type { StampFacts } from './stamp/facts';

// What a client could question in a job's photos. Only the tradesperson is told.

const FAR_M = 1000;

type StampedPhoto = StampFacts & { phase: Phase };

/** An import without an offset names no instant, so then the clock times are compared. */
const isEarlier = (a: StampFacts, b: StampFacts) =>
  a.takenAt !== null && b.takenAt !== null
    ? a.takenAt < b.takenAt
    : String(a.localTime) < String(b.localTime);

/** The After photos that were taken before the first Before photo. */
export function findEarlyAfters<T extends StampedPhoto>(photos: readonly T[]): T[] {
  const timed = photos.filter(({ localTime }) => localTime !== null);
  const befores = inPhase(timed, 'before');
  if (befores.length === 0) return [];
  return inPhase(timed, 'after').filter((after) => befores.every((before) => isEarlier(after, before)));
}

/** Photos are at one site if steps of a kilometre or less lead from each to the next, as along a fence. */
function groupBySite<T extends Position>(photos: T[]): T[][] {
  let sites: T[][] = [];
  for (const photo of photos) {
    const near = sites.filter((site) => site.some((other) => metresBetween(photo, other) <= FAR_M));
    sites = [...sites.filter((site) => !near.includes(site)), [...near.flat(), photo]];
  }
  return sites;
}

/** The photos that lie more than a kilometre from the site that has the most, or of equal ones the first. */
export function findFarPhotos<T extends StampedPhoto>(photos: readonly T[]): { photo: T; metres: number }[] {
  const placed = photos.filter((photo): photo is T & Position => photo.lat !== null && photo.lng !== null);
  const firstIn = (site: T[]) => placed.findIndex((photo) => site.includes(photo));
  const [main = []] = groupBySite(placed).sort((a, b) => b.length - a.length || firstIn(a) - firstIn(b));
  return placed
    .filter((photo) => !main.includes(photo))
    .map((photo) => ({ photo, metres: Math.min(...main.map((other) => metresBetween(photo, other))) }));
}
