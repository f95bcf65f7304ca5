import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import type { DeviceContent } from '@/core/sync/merge';
import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { colors, radius, space } from '@/src/config/theme';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useStore } from '@/src/context/StoreContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useAttempt } from '@/src/hooks/useTask';
import { describeVersion } from '@/src/services/sync/describeVersion';
import {
  discardVersion,
  listVersions,
  resolveConflict,
  restoreVersion,
  type VersionPair,
} from '@/src/services/sync/versions';

const REASONS = {
  conflict: 'Changed on two devices at once. Pick one; the other can still be restored.',
  replaced: 'A later change replaced this before it was seen.',
  deleted: 'Deleted on another device.',
  setAside: 'Set aside when another version was chosen.',
};

interface SideProps extends Pick<VersionPair, 'photos'> {
  title: string;
  shown: DeviceContent | undefined;
  other: DeviceContent | undefined;
}

function Side({ title, shown, other, photos }: SideProps) {
  return (
    <View style={styles.side}>
      <AppText kind="label">{title}</AppText>
      {!shown || shown.deleted ? (
        <AppText>Deleted</AppText>
      ) : (
        describeVersion(shown, other, photos).map(([label, value]) => (
          <View key={label}>
            <AppText kind="fine">{label}</AppText>
            <AppText selectable>{value || '(blank)'}</AppText>
          </View>
        ))
      )}
    </View>
  );
}

function VersionCard({ id, reason, content, current, clientName, keptAt, photos }: VersionPair) {
  const store = useStore();
  const { dateFormat } = usePreferences();
  const attempt = useAttempt('The version was not changed');
  const isConflict = reason === 'conflict';
  const job = clientName?.trim() || 'No client name';
  const title = { profile: 'Business profile', job, photo: `Photo of ${job}`, report: job }[content.kind];
  return (
    <Card
      title={title}
      aside={
        <Badge
          label={isConflict ? 'Conflict' : format(keptAt, dateFormat)}
          tone={isConflict ? 'danger' : 'neutral'}
        />
      }
    >
      <AppText kind="hint">{REASONS[reason]}</AppText>
      <Side title={isConflict ? 'This device' : 'Now'} shown={current} other={content} photos={photos} />
      {isConflict && (
        <Button
          label="Keep this device’s"
          look="secondary"
          onPress={() => attempt(() => resolveConflict(store, id, 'mine'))}
        />
      )}
      <Side
        title={isConflict ? 'Other device' : 'Kept version'}
        shown={content}
        other={current}
        photos={photos}
      />
      {isConflict ? (
        <Button
          label="Keep the other device’s"
          look="secondary"
          onPress={() => attempt(() => resolveConflict(store, id, 'theirs'))}
        />
      ) : (
        <ButtonRow>
          <Button label="Restore" look="secondary" onPress={() => attempt(() => restoreVersion(store, id))} />
          <Button
            label="Discard"
            look="quietDanger"
            onPress={() => attempt(() => discardVersion(store, id))}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

export function VersionsScreen() {
  return (
    <Loaded query={useLiveQuery(listVersions)} subject="list">
      {(pairs) =>
        pairs.length === 0 ? (
          <EmptyState
            icon="checkmark-done-outline"
            title="No other versions"
            hint="When two devices change the same thing, the version that is not used is kept here."
          />
        ) : (
          <Page>
            {pairs.map((pair) => (
              <VersionCard key={pair.id} {...pair} />
            ))}
          </Page>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.xs, padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
});
