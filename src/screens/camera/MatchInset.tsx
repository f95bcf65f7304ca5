import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ThumbImage, type StripItem } from '@/src/components/PhotoThumb';
import { toggleProps, Touchable } from '@/src/components/Touchable';
import { colors, radius, space } from '@/src/config/theme';
import { shortPhotoName } from '@/src/services/photos/photos';

interface Props extends StripItem {
  /** The long edge of its picture. */
  size: number;
  isOverlaid: boolean;
  onPress(): void;
}

/** The Before photo to match, in a corner of the live view. */
export function MatchInset({ photo, index, name, partner, size, isOverlaid, onPress }: Props) {
  const caption = photo.caption.trim();
  const [backgroundColor, color] = isOverlaid
    ? [colors.white, colors.black]
    : [colors.cameraBar, colors.white];
  const shortSide = (size * 3) / 4;
  const shape =
    photo.width > photo.height ? { width: size, height: shortSide } : { width: shortSide, height: size };
  return (
    <Touchable
      aria-label={[`Overlay ${name}`, caption, partner && `matched with ${partner}`]
        .filter(Boolean)
        .join(', ')}
      {...toggleProps(isOverlaid)}
      onPress={onPress}
      style={[styles.inset, { backgroundColor }]}
    >
      <ThumbImage key={photo.id} photo={photo} style={[styles.picture, shape]} />
      <View style={[styles.marks, { backgroundColor }]}>
        {partner && <Icon name="link" color={color} size={14} />}
        <Icon name="layers-outline" color={color} size={14} />
      </View>
      <AppText
        kind="badge"
        color={color}
        centred
        numberOfLines={1}
        allowFontScaling={false}
        style={{ width: shape.width }}
      >
        {caption || shortPhotoName(photo.phase, index)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    gap: 2,
    padding: 2,
    borderRadius: radius.control,
  },
  picture: { borderRadius: radius.control - 2 },
  marks: {
    position: 'absolute',
    top: 0,
    end: 0,
    flexDirection: 'row',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.control,
  },
});
