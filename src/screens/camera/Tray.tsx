import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_NAMES, type Phase } from '@/core/jobs';
import { AppText } from '@/src/components/AppText';
import { PhotoStrip } from '@/src/components/PhotoStrip';
import { stripItems } from '@/src/components/PhotoThumb';
import { colors } from '@/src/config/theme';
import type { Photo } from '@/src/types/rows';

const THUMB_SIZE = 60;

interface Props {
  /** All of the job's photos, of both phases. */
  photos: Photo[];
  phase: Phase;
  onOpen(photoId: string): void;
}

/** The camera's thumbnails. They are not drawn again for the shutter's sake, so a full tray does not slow a shot. */
export const Tray = memo(function Tray({ photos, phase, onOpen }: Props) {
  const items = stripItems(photos, phase);
  return items.length > 0 ? (
    <PhotoStrip key={phase} items={items} height={THUMB_SIZE} startAtEnd onOpen={onOpen} />
  ) : (
    <View style={styles.empty}>
      <AppText kind="hint" color={colors.hairline} centred>{`No ${PHASE_NAMES[phase]} photos yet`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  empty: { minHeight: THUMB_SIZE, justifyContent: 'center' },
});
