import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { stampLines } from '@/core/stamp/text';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { useDoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { NotStamped } from '@/src/components/NotStamped';
import { ZoomablePhotos } from '@/src/components/ZoomablePhotos';
import { colors, COLUMN, space } from '@/src/config/theme';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';
import type { Photo } from '@/src/types/rows';

/** Lies over the camera, which stays open beneath it. */
export function TrayPreview({ photo, name, onClose }: { photo: Photo; name: string; onClose(): void }) {
  const { confirmDelete } = usePhotoActions();
  useDoubleTapGuard();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View style={styles.cover}>
      <AppText kind="title" color={colors.white} centred role="heading" aria-level={2}>
        {name}
      </AppText>
      <ZoomablePhotos shown={[photo]} nameOf={() => name} style={styles.photo} />
      <AppText kind="label" color={colors.white} centred>
        {stampLines(photo).join('\n')}
      </AppText>
      <View style={styles.actions}>
        {photo.state === 'failed' && <NotStamped photo={photo} />}
        <ButtonRow>
          <Button
            label="Delete"
            icon="trash-outline"
            look="danger"
            onPress={() => confirmDelete(photo, name, onClose)}
          />
          <Button label="Close" look="camera" onPress={onClose} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    gap: space.lg,
    paddingVertical: space.lg,
    backgroundColor: colors.black,
  },
  photo: { flex: 1 },
  actions: { ...COLUMN, gap: space.md, paddingHorizontal: space.lg },
});
