import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMPORTED_MARK } from '@/core/stamp/text';
import { colors, radius, space } from '@/src/config/theme';
import { photoName, shownPath } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';
import { hasChanges } from '@/src/utils/hasChanges';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

export interface ThumbActions {
  onOpen(photo: Photo): void;
  onRetry(photo: Photo): void;
  /** Without it, the thumbnail has no delete icon. */
  onDelete?(photo: Photo, name: string): void;
}

interface Props extends ThumbActions {
  photo: Photo;
  index: number;
  size: number;
}

function Tag({ label, background }: { label: string; background: string }) {
  return (
    <AppText
      kind="badge"
      color={colors.white}
      centred
      allowFontScaling={false}
      style={[styles.tag, { backgroundColor: background }]}
    >
      {label}
    </AppText>
  );
}

function Thumb({ photo, index, size, onOpen, onRetry, onDelete }: Props) {
  const name = photoName(photo.phase, index);
  const imported = photo.source === 'library';
  const notes = [
    imported && IMPORTED_MARK,
    photo.state === 'queued' && 'being stamped',
    photo.state === 'failed' && 'not stamped',
  ];
  const square = { width: size, height: size };
  return (
    <View style={square}>
      <Touchable
        aria-label={[name, ...notes].filter(Boolean).join(', ')}
        onPress={() => onOpen(photo)}
        style={styles.photo}
      >
        <StoredImage path={shownPath(photo, 'thumb')} fit="cover" style={square} />
        {photo.state === 'queued' && (
          <View style={styles.stamping}>
            <Icon name="hourglass-outline" color={colors.white} size={16} />
          </View>
        )}
        {imported && <Tag label={IMPORTED_MARK} background={colors.cameraBar} />}
      </Touchable>
      {photo.state === 'failed' && (
        <Touchable aria-label={`Retry ${name}`} onPress={() => onRetry(photo)} style={styles.retry}>
          <Tag label="Retry" background={colors.dangerText} />
        </Touchable>
      )}
      {onDelete && (
        <Touchable aria-label={`Delete ${name}`} onPress={() => onDelete(photo, name)} style={styles.delete}>
          <View style={styles.deleteDisc}>
            <Icon name="trash-outline" color={colors.white} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** Every load gives new rows, so they are compared by value: a new photo does not draw its neighbours again. */
export const PhotoThumb = memo(
  Thumb,
  ({ photo: was, ...before }, { photo, ...now }) => !hasChanges(was, photo) && !hasChanges(before, now),
);

const styles = StyleSheet.create({
  photo: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.neutralTint },
  stamping: {
    position: 'absolute',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraPill,
  },
  tag: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 3 },
  retry: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  delete: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: space.xs,
  },
  deleteDisc: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.cameraPill },
});
