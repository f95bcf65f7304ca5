import type { FlashMode } from 'expo-camera';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { colors, COLUMN, radius, space } from '@/src/config/theme';

export type Flash = Extract<FlashMode, 'off' | 'auto' | 'on'>;

const FLASHES: Record<Flash, { word: string; icon: IconName; next: Flash }> = {
  off: { word: 'Off', icon: 'flash-off', next: 'auto' },
  auto: { word: 'Auto', icon: 'flash-outline', next: 'on' },
  on: { word: 'On', icon: 'flash', next: 'off' },
};

interface Props {
  flash: Flash;
  canShoot: boolean;
  onFlash(flash: Flash): void;
  onShoot(): void;
  onDone(): void;
}

export function ShutterBar({ flash, canShoot, onFlash, onShoot, onDone }: Props) {
  const { word, icon, next } = FLASHES[flash];
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Flash"
        accessibilityHint={word}
        onPress={() => onFlash(next)}
        style={styles.side}
      >
        <Icon name={icon} color={colors.white} size={18} />
        <AppText kind="label" color={colors.white} maxFontSizeMultiplier={1.5}>
          {word}
        </AppText>
      </Touchable>
      <Touchable aria-label="Shutter" disabled={!canShoot} onPress={onShoot} style={styles.ring}>
        <View style={styles.disc} />
      </Touchable>
      <Touchable onPress={onDone} style={styles.side}>
        <AppText kind="strong" color={colors.white} maxFontSizeMultiplier={1.5}>
          Done
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: {
    width: 96,
    minHeight: 48,
    flexDirection: 'row',
    gap: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.cameraControl,
  },
  ring: { width: 80, height: 80, borderRadius: 40, borderWidth: 4, borderColor: colors.white },
  disc: { width: 64, height: 64, borderRadius: 32, backgroundColor: colors.white },
});
