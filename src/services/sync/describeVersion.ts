import { inPhase } from '@/core/jobs';
import { differingFields, type Fields } from '@/core/sync/differences';
import type { DeviceContent } from '@/core/sync/merge';
import type { Photo } from '@/src/types/rows';
import { nameAmong, photoName } from '../photos/photos';

/** What `shown` has that `other` has not. A photo's place and match mean something only among its job's `photos`. */
export function describeVersion(
  shown: DeviceContent,
  other: DeviceContent | undefined,
  photos: Photo[],
): Fields {
  const fields = differingFields(shown, other);
  if (shown.kind !== 'photo' || other?.kind !== 'photo' || !shown.data || !other.data) return fields;

  const { phase, order, beforeId = null } = shown.data;
  if (order !== other.data.order) {
    const isLater = order > other.data.order;
    // Where another photo has this number, a swap gave it to that one.
    const isAhead = (each: Photo) => (each.order === order ? isLater : each.order < order);
    const ahead = inPhase(photos, phase).filter((each) => each.id !== shown.id && isAhead(each));
    fields.push(['Place', photoName(phase, ahead.length)]);
  }
  if (beforeId !== (other.data.beforeId ?? null)) {
    const before = photos.find(({ id }) => id === beforeId);
    fields.push(['Matched with', before ? nameAmong(before, photos) : '']);
  }
  return fields;
}
