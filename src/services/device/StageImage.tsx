import { Image } from 'react-native';

import type { StageImageProps } from './StageImage.types';

/** By default Android halves a JPEG over 2,048 px, and fades it in. */
export function StageImage({ uri, frame, onLoad, onError }: StageImageProps) {
  return (
    <Image
      source={{ uri }}
      style={{ position: 'absolute', ...frame }}
      resizeMode="stretch"
      resizeMethod="none"
      fadeDuration={0}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
