import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { inPhase, inReportOrder } from '@/core/jobs';
import { partnerOf } from '@/core/matches';
import { PhotoStepper } from '@/src/components/PhotoStepper';
import { PillButton } from '@/src/components/PillButton';
import { ZoomablePhotos } from '@/src/components/ZoomablePhotos';
import { colors, radius, space } from '@/src/config/theme';
import { nameAmong, shortPhotoName } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';

/** The same for every photo, so that the buttons stay under the thumb from one to the next. */
const SHARE_OF_SCREEN = 0.52;

interface Props {
  photo: Photo;
  /** All of the job's. */
  photos: Photo[];
  onShow(photoId: string): void;
}

/** The viewer's picture, alone or beside its partner, with the way to the others: Before photos first, then After. */
export const PhotoStage = memo(function PhotoStage({ photo, photos, onShow }: Props) {
  const { height } = useWindowDimensions();
  const [isSideBySide, setIsSideBySide] = useState(false);
  const all = inReportOrder(photos);
  const index = all.indexOf(photo);
  const strip = inPhase(photos, photo.phase);

  function slideAt(at: number): Photo[] {
    const own = all[at];
    const partner = own && isSideBySide && partnerOf(own, photos);
    return own ? inReportOrder(partner ? [own, partner] : [own]) : [];
  }
  const step = (by: -1 | 1) => onShow((all[index + by] ?? photo).id);

  return (
    <View style={styles.stage}>
      <ZoomablePhotos
        shown={slideAt(index)}
        previous={slideAt(index - 1)}
        next={slideAt(index + 1)}
        nameOf={(each) => nameAmong(each, photos)}
        onStep={step}
        style={{ height: height * SHARE_OF_SCREEN }}
      />
      <View style={styles.bar}>
        {photos.some(({ beforeId }) => beforeId !== null) && (
          <PillButton
            label="Side by side"
            disabled={!partnerOf(photo, photos)}
            isOn={isSideBySide}
            onPress={() => setIsSideBySide(!isSideBySide)}
            style={styles.sideBySide}
          />
        )}
        <PhotoStepper
          label={`${shortPhotoName(photo.phase, strip.indexOf(photo))}\u00a0of\u00a0${strip.length}`}
          hasPrevious={index > 0}
          hasNext={index < all.length - 1}
          onStep={step}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  stage: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.black },
  sideBySide: { maxWidth: '40%' },
  bar: { flexDirection: 'row', gap: space.sm, padding: space.sm, backgroundColor: colors.cameraBar },
});
