import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { layOutBand } from '@/core/stamp/band';
import { timeAt } from '@/core/stamp/clock';
import { NO_PLACE, stampFactsSchema } from '@/core/stamp/facts';
import { jobLineFor } from '@/core/stamp/jobLine';
import { stampLines } from '@/core/stamp/text';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Page } from '@/src/components/Page';
import { StampBand } from '@/src/components/StampBand';
import { ToggleRow } from '@/src/components/ToggleRow';
import { colors } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useStore } from '@/src/context/StoreContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useAttempt } from '@/src/hooks/useTask';
import { updatePreferences } from '@/src/services/settings/preferences';
import { loadProfile } from '@/src/services/settings/profile';

const SAMPLE_SIZE = { width: 2560, height: 1920 };
const SAMPLE_PLACE = { ...NO_PLACE, lat: -33.86882, lng: 151.2093 };

export function StampStyleScreen() {
  const store = useStore();
  const { dateFormat, stampsJobLine } = usePreferences();
  const { data: profile } = useLiveQuery(loadProfile);
  const attempt = useAttempt('The setting was not saved');
  const [time] = useState(() => timeAt(Date.now()));
  const [width, setWidth] = useState(0);
  const jobLine = stampsJobLine ? jobLineFor(profile?.name.trim() || 'Business name', 'Job address') : null;
  const facts = stampFactsSchema.parse({ source: 'camera', dateFormat, jobLine, ...time, ...SAMPLE_PLACE });
  const layout = layOutBand(SAMPLE_SIZE, stampLines(facts));
  return (
    <Page>
      <Card title="Sample">
        <LinearGradient
          colors={[colors.tint, colors.sky]}
          style={styles.sample}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Icon name="home-outline" color={colors.white} size={72} />
          {width > 0 && <StampBand layout={layout} scale={width / SAMPLE_SIZE.width} />}
        </LinearGradient>
        <ToggleRow
          label="Add business name and job address"
          value={stampsJobLine}
          onChange={(value) => attempt(() => updatePreferences(store, { stampsJobLine: value }))}
        />
        <AppText kind="hint">A third line on camera shots, as you typed it. It is not a GPS reading.</AppText>
      </Card>
      <Card title="About the stamp">
        <AppText>
          The stamp is burned into each photo and kept in its metadata. An unstamped original is kept too.
        </AppText>
        <AppText kind="hint">
          It reports this phone’s clock and GPS receiver, and says so if it takes its time from elsewhere.
          Changing a setting never changes a photo that is already taken.
        </AppText>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  sample: {
    aspectRatio: SAMPLE_SIZE.width / SAMPLE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
