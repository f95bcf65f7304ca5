import { StyleSheet, View } from 'react-native';

import { accuracyText } from '@/core/stamp/details';
import type { NoGpsReason, StampPlace } from '@/core/stamp/facts';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Icon } from '@/src/components/Icon';
import { colors, radius, space } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useSystemSettings } from './useSystemSettings';

const LOCATION_OFF = 'Location off — photos will not carry GPS';

/** For each reason: what the pill says, and the banner where only a setting can fix it. */
const ADVICE: Record<NoGpsReason, { pill: string; banner?: string }> = {
  searching: { pill: 'Searching for GPS — wait a moment' },
  tooOld: { pill: 'GPS signal lost — move to open sky' },
  tooWeak: { pill: 'Weak signal — move near a window' },
  mocked: { pill: 'Mock location — turn it off' },
  permissionDenied: { pill: 'Allow location for this app', banner: LOCATION_OFF },
  servicesOff: { pill: 'Turn on location services', banner: LOCATION_OFF },
  approximateOnly: {
    pill: 'Turn on precise location',
    banner: 'Precise location off — photos will not carry GPS',
  },
};

export function GpsStatus({ place: { noGpsReason, accuracyM } }: { place: StampPlace }) {
  const { units } = usePreferences();
  const openSettings = useSystemSettings();
  const advice = noGpsReason === null ? null : ADVICE[noGpsReason];
  return (
    <View style={styles.status}>
      <View style={styles.pill}>
        <Icon
          name={advice ? 'warning' : 'location'}
          color={advice ? colors.warning : colors.success}
          size={16}
        />
        <AppText kind="label" color={colors.white} maxFontSizeMultiplier={1.5}>
          {advice?.pill ?? `GPS ${accuracyText(accuracyM ?? 0, units)}`}
        </AppText>
      </View>
      {advice?.banner !== undefined && (
        <Banner
          tone="warning"
          message={advice.banner}
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm, gap: 6 },
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraPill,
  },
});
