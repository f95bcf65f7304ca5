import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { layOutBand } from '@/core/stamp/band';
import { timeAt } from '@/core/stamp/clock';
import { NO_PLACE } from '@/core/stamp/facts';
import { stampLines } from '@/core/stamp/text';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Page } from '@/src/components/Page';
import { StampBand } from '@/src/components/StampBand';
import { colors } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';

const SAMPLE = layOutBand({ width: 2560, height: 1920 });
const SAMPLE_PLACE = { ...NO_PLACE, lat: -33.86882, lng: 151.2093 };

export function StampStyleScreen() {
  const { dateFormat } = usePreferences();
  const [time] = useState(() => timeAt(Date.now()));
  const [width, setWidth] = useState(0);
  const lines = stampLines({ source: 'camera', dateFormat, ...time, ...SAMPLE_PLACE });
  return (
    <Page>
      <Card title="Sample">
        <LinearGradient
          colors={[colors.tint, colors.sky]}
          style={styles.sample}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Icon name="home-outline" color={colors.white} size={72} />
          {width > 0 && <StampBand layout={SAMPLE} lines={lines} scale={width / SAMPLE.canvas.width} />}
        </LinearGradient>
        <AppText>
          The stamp is burned into each photo and kept in its metadata. An unstamped original is kept too.
        </AppText>
        <AppText kind="hint">
          It reports this phone’s clock and GPS receiver. Changing a setting never changes a photo that is
          already taken.
        </AppText>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  sample: {
    aspectRatio: SAMPLE.canvas.width / SAMPLE.canvas.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
