import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/src/components/PillButton';
import { space } from '@/src/config/theme';
import type { CameraAbilities } from '@/src/services/device/viewfinder.types';

const ZOOM_STEP = 0.25;

export interface Lens {
  torch: boolean;
  /** From 0 to 1. */
  zoom: number;
}

interface Props {
  abilities: CameraAbilities;
  lens: Lens;
  onChange(lens: Lens): void;
}

/** The torch and the zoom, over a corner of the live view. */
export function LensControls({ abilities, lens: { torch, zoom }, onChange }: Props) {
  const zoomBy = (step: number) => onChange({ torch, zoom: zoom + step });
  return (
    <View style={styles.corner}>
      {abilities.hasTorch && (
        <PillButton
          iconOnly
          label="Torch"
          icon="flashlight"
          overPicture
          isOn={torch}
          onPress={() => onChange({ torch: !torch, zoom })}
        />
      )}
      {abilities.hasZoom && (
        <>
          <PillButton
            iconOnly
            label="Zoom in"
            icon="add"
            overPicture
            disabled={zoom >= 1}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
          <PillButton
            iconOnly
            label="Zoom out"
            icon="remove"
            overPicture
            disabled={zoom <= 0}
            onPress={() => zoomBy(-ZOOM_STEP)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    flexDirection: 'row-reverse',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
