import { StyleSheet, View } from 'react-native';

import { clockErrorText } from '@/core/stamp/details';
import type { NoGpsReason, StampFacts } from '@/core/stamp/facts';
import { timeMark } from '@/core/stamp/text';
import { accuracyText } from '@/core/stamp/units';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { BUILT_AT } from '@/src/config/build';
import { colors, COLUMN, radius, space, tones } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { CameraPill } from './CameraPill';
import { useSystemSettings } from './useSystemSettings';

const LOCATION_OFF = 'Location off — photos will not carry GPS';

/** For each reason: what to do, and the banner where only a setting can fix it. */
const ADVICE: Record<NoGpsReason, { step: string; banner?: string }> = {
  searching: { step: 'Searching for GPS — wait a moment' },
  tooOld: { step: 'GPS signal lost — move to open sky' },
  tooWeak: { step: 'Weak signal — move near a window' },
  mocked: { step: 'Mock location — turn it off' },
  permissionDenied: { step: 'Allow location for this app', banner: LOCATION_OFF },
  servicesOff: { step: 'Turn on location services', banner: LOCATION_OFF },
  approximateOnly: {
    step: 'Turn on precise location',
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

/** How good the position is, and what is wrong with it or with the clock. It stands above the live view, not over it. */
export function StampStatus({ facts }: { facts: StampFacts }) {
  const { noGpsReason, accuracyM } = facts;
  const warning = clockWarning(facts);
  const { units } = usePreferences();
  const openSettings = useSystemSettings(noGpsReason === 'servicesOff' ? 'locationServices' : 'app');
  const advice = noGpsReason === null ? null : ADVICE[noGpsReason];
  return (
    <View style={styles.status}>
      {advice?.banner === undefined ? (
        <CameraPill
          icon={advice ? 'warning' : 'location'}
          iconColor={advice ? colors.warning : colors.success}
          label={advice?.step ?? `GPS ${accuracyText(accuracyM ?? 0, units)}`}
        />
      ) : (
        <View role="alert" style={styles.banner}>
          <View style={styles.words}>
            <AppText kind="badge" color={tones.warning.text} maxFontSizeMultiplier={1.5}>
              {advice.banner}
            </AppText>
            <AppText kind="fine" color={tones.warning.text} maxFontSizeMultiplier={1.5}>
              {advice.step}
            </AppText>
          </View>
          <Touchable aria-label="Open settings" onPress={openSettings}>
            <Icon name="settings-outline" color={tones.warning.text} />
          </Touchable>
        </View>
      )}
      {warning !== null && <CameraPill icon="time" iconColor={colors.warning} label={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { ...COLUMN, paddingHorizontal: space.sm },
  words: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: space.xs,
    paddingStart: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.warning.background,
  },
});
