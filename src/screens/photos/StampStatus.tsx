import { StyleSheet, View } from 'react-native';

import { clockErrorText } from '@/core/stamp/details';
import type { NoGpsReason, StampFacts } from '@/core/stamp/facts';
import { timeMark } from '@/core/stamp/text';
import { accuracyText } from '@/core/stamp/units';
import { Banner } from '@/src/components/Banner';
import { BUILT_AT } from '@/src/config/build';
import { colors, space } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { CameraPill } from './CameraPill';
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

function clockWarning(facts: StampFacts): string | null {
  const { wrongClockAt, takenAt } = facts;
  if (wrongClockAt === null) return null;
  const error = clockErrorText(wrongClockAt, takenAt ?? BUILT_AT);
  return takenAt === null
    ? `Clock is at least ${error} — correct it to stamp a time`
    : `Clock is ${error} — using ${timeMark(facts)}`;
}

/** How good the position is, and what is wrong with it or with the clock. */
export function StampStatus({ facts }: { facts: StampFacts }) {
  const { noGpsReason, accuracyM } = facts;
  const warning = clockWarning(facts);
  const { units } = usePreferences();
  const openSettings = useSystemSettings(noGpsReason === 'servicesOff' ? 'locationServices' : 'app');
  const advice = noGpsReason === null ? null : ADVICE[noGpsReason];
  return (
    <View style={styles.status}>
      <CameraPill
        icon={advice ? 'warning' : 'location'}
        iconColor={advice ? colors.warning : colors.success}
        label={advice?.pill ?? `GPS ${accuracyText(accuracyM ?? 0, units)}`}
      />
      {warning !== null && <CameraPill icon="time" iconColor={colors.warning} label={warning} />}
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
});
