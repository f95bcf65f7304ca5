import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { inPhase, PHASE_NAMES, type Phase } from '@/core/jobs';
import { AppText } from '@/src/components/AppText';
import { PhotoStrip } from '@/src/components/PhotoStrip';
import { colors } from '@/src/config/theme';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';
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
  const { retry } = usePhotoActions();
  const open = useCallback(({ id }: Photo) => onOpen(id), [onOpen]);
  const own = inPhase(photos, phase);
  return own.length > 0 ? (
    <PhotoStrip key={phase} photos={own} size={THUMB_SIZE} startAtEnd onOpen={open} onRetry={retry} />
  ) : (
    <View style={styles.empty}>
      <AppText kind="hint" color={colors.hairline} centred>{`No ${PHASE_NAMES[phase]} photos yet`}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  empty: { minHeight: THUMB_SIZE, justifyContent: 'center' },
});
