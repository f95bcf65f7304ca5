import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { stampDetails, timeBeside } from '@/core/stamp/details';
import { stampLines } from '@/core/stamp/text';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Card } from '@/src/components/Card';
import { space } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { loadPhotoCheck } from '@/src/services/photos/photoCheck';
import type { Store } from '@/src/services/store/store';
import type { Photo } from '@/src/types/rows';

/** A photo's stamp, and all that stands behind it. */
export function StampCard({ photo }: { photo: Photo }) {
  const { units } = usePreferences();
  const { data: check } = useLiveQuery(
    useCallback((store: Store) => loadPhotoCheck(store, photo.id), [photo.id]),
  );
  const details = stampDetails(photo, units);
  if (check?.receivedAt) details.push(['Received by the server', timeBeside(photo, check.receivedAt)]);
  if (check) details.push(['Fingerprint (SHA-256)', check.fingerprint]);

  return (
    <Card title="Stamp">
      <AppText kind="strong" selectable>
        {stampLines(photo).join('\n')}
      </AppText>
      {details.map(([label, value]) => (
        <View key={label} style={styles.detail}>
          <AppText kind="hint">{label}</AppText>
          <AppText kind="label" selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
      {check?.isAltered && (
        <Banner
          tone="danger"
          message="The file on this device does not match its fingerprint. It has changed since it was stamped."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  value: { maxWidth: '100%' },
});
