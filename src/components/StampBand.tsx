import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { BAND_EMS, LINE_SIZES, type BandLayout } from '@/core/stamp/band';
import { colors, fonts, LEFT_TO_RIGHT } from '@/src/config/theme';

/** Keeps white text above a contrast of 12 over a white scene. */
const BACKGROUND_OPACITY = 0.8;

interface Props {
  layout: BandLayout;
  /** Points to each pixel of the layout. */
  scale: number;
}

/** The band, at the foot of its parent. The live view and the burned copy both draw this. */
export function StampBand({ layout: { band, fontSize, lines }, scale }: Props) {
  const em = fontSize * scale;
  const size = { width: band.width * scale, height: band.height * scale };
  // On a phone an Svg drops the fraction of its size, which would leave a bright line at the band's edge.
  const background = { width: Math.ceil(size.width), height: Math.ceil(size.height) };
  const typeOf = (share = 1) => ({ fontSize: em * share, lineHeight: em * share * BAND_EMS.line });
  const [time, place, jobLine] = lines;
  return (
    <View style={[styles.band, size, { paddingTop: em * BAND_EMS.above, paddingLeft: em * BAND_EMS.side }]}>
      <View style={styles.background}>
        <Svg {...background}>
          <Rect {...background} fill={colors.black} fillOpacity={BACKGROUND_OPACITY} />
        </Svg>
      </View>
      {[time, place].map((line, index) => (
        <Text key={index} allowFontScaling={false} style={[styles.line, typeOf(LINE_SIZES[index])]}>
          {line}
        </Text>
      ))}
      {jobLine !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, styles.typed, typeOf(LINE_SIZES[2])]}
        >
          {jobLine}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The stamp reads left to right in every locale.
  band: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    ...LEFT_TO_RIGHT,
    alignItems: 'flex-start',
    overflow: 'hidden',
  },
  background: { position: 'absolute', left: 0, top: 0 },
  line: { color: colors.white, fontFamily: fonts.stamp, writingDirection: 'ltr', includeFontPadding: false },
  // The stamp's own font has only ASCII.
  typed: { fontFamily: fonts.semibold },
});
