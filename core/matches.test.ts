import * as fc from 'fast-check';

import { nextUnmatched, partnerOf, withValidMatches } from './matches';

const IDS = [...'abcdefgh'];
const photo = (id, phase, beforeId = null, createdAt = 0) => ({ id, phase, beforeId, createdAt });
const anyPhotos = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom(...IDS),
    phase: fc.constantFrom('before', 'after'),
    beforeId: fc.constantFrom(null, ...IDS),
    createdAt: fc.nat(2),
  }),
  { selector: ({ id }) => id },
);

test('whatever devices wrote, matches pair one After with one Before photo, in any order of the strip', () => {
  const check = (stored) => {
    const photos = withValidMatches(stored);
    for (const each of photos.filter(({ beforeId }) => beforeId !== null)) {
      const partner = partnerOf(each, photos);
      expect([each.phase, partner.phase, partnerOf(partner, photos)]).toEqual(['after', 'before', each]);
    }
    expect(withValidMatches(stored.toReversed())).toEqual(photos.toReversed());
  };
  fc.assert(fc.property(anyPhotos, check), { seed: 1, numRuns: 500 });
});

test('of two After photos that match one Before photo, the newer has it', () => {
  const photos = [photo('a', 'before'), photo('b', 'after', 'a', 2), photo('c', 'after', 'a', 1)];
  expect(withValidMatches(photos).map(({ beforeId }) => beforeId)).toEqual([null, 'a', null]);
});

test('the next unmatched photo goes round, and is never the last one again', () => {
  const photos = [...[...'abc'].map((id) => photo(id, 'before')), photo('d', 'after', 'b')];
  const [a, b, c] = photos;
  expect([undefined, a, b, c].map((last) => nextUnmatched(photos, last))).toEqual([a, c, c, a]);
  expect(nextUnmatched([a], a)).toBeUndefined();
});
