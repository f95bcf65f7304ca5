import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/src/config/theme';
import { useFileUri } from '@/src/hooks/useFileUri';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props extends Pick<ImageProps, 'cachePolicy' | 'allowDownscaling' | 'loading'> {
  path: string;
  fit: 'cover' | 'contain';
  /** Left out where the control around the image names it. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** One of the app's own image files, or a placeholder if it is missing. */
export function StoredImage({ path, fit, label = '', style, ...imageProps }: Props) {
  const uri = useFileUri(path);
  return (
    <View style={[styles.frame, style]}>
      {uri === null && (
        <View style={styles.missing}>
          <Icon name="image-outline" color={colors.secondary} />
          <AppText kind="fine" allowFontScaling={false}>
            Missing
          </AppText>
        </View>
      )}
      {uri && (
        <Image
          source={{ uri }}
          contentFit={fit}
          cachePolicy="memory"
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.neutralTint },
});
