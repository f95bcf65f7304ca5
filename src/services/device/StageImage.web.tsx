import type { StageImageProps } from './StageImage.types';

/** React Native's Image is a CSS background here, which a capture blurs on a high-density screen. */
export function StageImage({ uri, frame, onLoad, onError }: StageImageProps) {
  return (
    <img alt="" src={uri} style={{ position: 'absolute', ...frame }} onLoad={onLoad} onError={onError} />
  );
}
