import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_NAMES, type Phase } from '@/core/jobs';
import { distanceText, type Units } from '@/core/stamp/units';
import { findEarlyAfters, findFarPhotos } from '@/core/weakSpots';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { colors } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { stripIndex } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';

function hintsFor(phase: Phase, photos: Photo[], units: Units): string[] {
  function wereTaken(some: Photo[]): string {
    const numbers = some.map((photo) => stripIndex(photo, photos) + 1);
    const last = numbers.pop();
    const subject =
      numbers.length === 0 ? `photo ${last} was` : `photos ${numbers.join(', ')} and ${last} were`;
    return `${PHASE_NAMES[phase]} ${subject} taken`;
  }

  const hints = [];
  const early = phase === 'after' ? findEarlyAfters(photos) : [];
  if (early.length > 0) hints.push(`${wereTaken(early)} before the first Before photo.`);
  const far = findFarPhotos(photos).filter(({ photo }) => photo.phase === phase);
  if (far.length > 0) {
    const nearest = distanceText(Math.min(...far.map(({ metres }) => metres)), units);
    const distance = far.length > 1 ? `${nearest} or more` : nearest;
    hints.push(`${wereTaken(far.map(({ photo }) => photo))} ${distance} from the others.`);
  }
  return hints;
}

/** What a client could question in one strip. `photos` are all of the job's. */
export function WeakSpots({ phase, photos }: { phase: Phase; photos: Photo[] }) {
  const { units } = usePreferences();
  const hints = useMemo(() => hintsFor(phase, photos, units), [phase, photos, units]);
  return hints.map((hint) => (
    <View key={hint} style={styles.hint}>
      <Icon name="alert-circle-outline" color={colors.warningText} size={18} />
      <AppText kind="hint" style={styles.text}>
        {hint}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
