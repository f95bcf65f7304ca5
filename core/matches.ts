import { inPhase, type Phase } from './jobs';

interface Matchable {
  id: string;
  phase: Phase;
  beforeId: string | null;
  createdAt: number;
}

/**
 * A job's photos with only the matches that count: each joins one After to one Before photo among them.
 * Two devices can each match the same Before photo. Then the newer After photo has it, on every device.
 */
export function withValidMatches<T extends Matchable>(photos: readonly T[]): T[] {
  const befores = new Set<string | null>(inPhase(photos, 'before').map(({ id }) => id));
  const claims = inPhase(photos, 'after')
    .filter(({ beforeId }) => befores.has(beforeId))
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  const matched = new Map(claims.map((photo) => [photo.beforeId, photo]));
  return photos.map((photo) =>
    photo.beforeId === null || matched.get(photo.beforeId) === photo ? photo : { ...photo, beforeId: null },
  );
}

/** The other photo of a match, from either side. */
export const partnerOf = <T extends Matchable>(photo: T, photos: readonly T[]): T | undefined =>
  photos.find(({ id, beforeId }) => id === photo.beforeId || beforeId === photo.id);

/** The first unmatched Before photo, or with `last` the next one after that, going round. */
export function nextUnmatched<T extends Matchable>(photos: readonly T[], last?: T): T | undefined {
  const befores = inPhase(photos, 'before');
  const at = befores.findIndex(({ id }) => id === last?.id);
  const others = at === -1 ? befores : [...befores.slice(at + 1), ...befores.slice(0, at)];
  return others.find((before) => !partnerOf(before, photos));
}
