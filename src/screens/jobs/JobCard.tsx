import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { StatusBadge } from '@/src/components/Badge';
import { cardStyle } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { StoredImage } from '@/src/components/StoredImage';
import { Touchable } from '@/src/components/Touchable';
import { colors, radius, space } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import type { JobSummary } from '@/src/services/jobs/list';
import { photoPath } from '@/src/services/store/paths';
import { useSyncLabel } from './useSyncLabel';

export function JobCard({ job, onPress }: { job: JobSummary; onPress(): void }) {
  const { dateFormat } = usePreferences();
  const syncLabel = useSyncLabel(job.syncState);
  const address = job.address.trim().replace(/\s*\n\s*/g, ', ');
  return (
    <Touchable onPress={onPress} style={[cardStyle, styles.card]}>
      {job.coverPhotoId === null ? (
        <View style={styles.cover}>
          <Icon name="camera-outline" color={colors.primary} size={26} />
        </View>
      ) : (
        <StoredImage
          key={job.coverPhotoId}
          path={photoPath(job.coverPhotoId, 'thumb')}
          fit="cover"
          style={styles.cover}
        />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText kind="strong" numberOfLines={2} style={styles.name}>
            {job.clientName.trim() || 'No client name'}
          </AppText>
          <StatusBadge status={job.status} />
        </View>
        {address !== '' && (
          <AppText kind="hint" numberOfLines={1}>
            {address}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText kind="fine">
            {[format(job.createdAt, dateFormat), syncLabel].filter(Boolean).join(' · ')}
          </AppText>
          <AppText kind="fine">{`${job.beforeCount} before · ${job.afterCount} after`}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  cover: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  words: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexBasis: 90 },
});
