import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/core/geometry';
import { inPhase, type Phase } from '@/core/jobs';
import { partnerOf } from '@/core/matches';
import { IMPORTED_MARK } from '@/core/stamp/text';
import { colors, radius } from '@/src/config/theme';
import { photoName, shortPhotoName, shownPath, stripIndex } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';
import { hasChanges } from '@/src/utils/hasChanges';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

/** The least that holds the word Imported. */
export const MIN_THUMB_WIDTH = 60;
const MIN_WIDTH_FOR_PARTNER = 92;

/** A photo as its strip shows it. */
export interface StripItem {
  photo: Photo;
  index: number;
  name: string;
  /** The photo that it is matched with, as `Before 3`. */
  partner: string | null;
}

export const stripItems = (all: Photo[], phase: Phase): StripItem[] =>
  inPhase(all, phase).map((photo, index) => {
    const other = partnerOf(photo, all);
    const partner = other ? shortPhotoName(other.phase, stripIndex(other, all)) : null;
    return { photo, index, name: photoName(phase, index), partner };
  });

interface Props extends StripItem, Size {
  onOpen(photoId: string): void;
}

function Tag({
  icon,
  label,
  background = colors.cameraBar,
}: {
  icon?: IconName;
  label?: string | false;
  background?: string;
}) {
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={colors.white} size={14} />}
      {label && (
        <AppText kind="badge" color={colors.white} allowFontScaling={false} numberOfLines={1}>
          {label}
        </AppText>
      )}
    </View>
  );
}

/** The whole photo, so that its band is never cut. Until it is stamped it comes from a file too large to cache. */
export function ThumbImage({ photo, style }: { photo: Photo; style: StyleProp<ViewStyle> }) {
  const cachePolicy = photo.state === 'ready' ? 'memory' : 'none';
  return (
    <StoredImage path={shownPath(photo, 'thumb')} fit="contain" cachePolicy={cachePolicy} style={style} />
  );
}

/** Tags keep to the top, away from the band. */
function Thumb({ photo, name, partner, width, height, onOpen }: Props) {
  const imported = photo.source === 'library';
  const notes = [
    photo.caption.trim(),
    partner && `matched with ${partner}`,
    imported && IMPORTED_MARK,
    photo.state === 'queued' && 'being stamped',
    photo.state === 'failed' && 'not stamped',
  ];
  return (
    <Touchable
      aria-label={[name, ...notes].filter(Boolean).join(', ')}
      onPress={() => onOpen(photo.id)}
      style={[styles.photo, { width, height }]}
    >
      <ThumbImage photo={photo} style={{ width, height }} />
      <View style={styles.tags}>
        {imported && <Tag label={IMPORTED_MARK} />}
        {partner && (
          <Tag icon="link" label={width >= MIN_WIDTH_FOR_PARTNER && partner} background={colors.deep} />
        )}
        {photo.state === 'queued' && <Tag icon="hourglass-outline" />}
        {photo.state === 'failed' && <Tag icon="warning" background={colors.dangerText} />}
      </View>
    </Touchable>
  );
}

/** Every load gives new rows, so they are compared by value: a new photo does not draw its neighbours again. */
export const PhotoThumb = memo(
  Thumb,
  ({ photo: was, ...before }, { photo, ...now }) => !hasChanges(was, photo) && !hasChanges(before, now),
);

/** The number and the caption under a thumbnail, whose own name gives them to screen readers. */
export function ThumbCaption({ photo, index }: StripItem) {
  return (
    <AppText kind="fine" color={colors.text} numberOfLines={2} aria-hidden>
      <AppText kind="badge">{index + 1}</AppText> {photo.caption.trim()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.thumbnail, overflow: 'hidden', backgroundColor: colors.thumbnail },
  tags: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    padding: 3,
    borderRadius: radius.thumbnail,
  },
});
