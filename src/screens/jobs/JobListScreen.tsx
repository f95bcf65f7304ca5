import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { getLocales } from 'expo-localization';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { JOB_STATUSES, STATUS_NAMES } from '@/core/jobs';
import { defaultCurrency } from '@/core/money/defaultCurrency';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Footer } from '@/src/components/Page';
import { Pills } from '@/src/components/Pills';
import { SearchField } from '@/src/components/SearchField';
import { SyncBanner } from '@/src/components/SyncBanner';
import { JOBS_PER_PAGE } from '@/src/config/limits';
import { colors, COLUMN, space } from '@/src/config/theme';
import { useStore } from '@/src/context/StoreContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTask } from '@/src/hooks/useTask';
import { createJob, discardBlankNewJobs } from '@/src/services/jobs/jobs';
import { listJobs, type JobFilter } from '@/src/services/jobs/list';
import type { Store } from '@/src/services/store/store';
import type { ScreenProps } from '@/src/types/routes';
import { logAs } from '@/src/utils/log';
import { JobCard } from './JobCard';

const EVERYTHING: JobFilter = { search: '', status: null };
const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...JOB_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

export function JobListScreen({ navigation }: ScreenProps<'Jobs'>) {
  const store = useStore();
  const creating = useTask('The job could not be created');
  const [filter, setFilter] = useState(EVERYTHING);
  const [limit, setLimit] = useState(JOBS_PER_PAGE);

  useFocusEffect(
    useCallback(() => {
      // If this cannot be written, the blank job is merely listed until the next time.
      discardBlankNewJobs(store).catch(logAs('Discarding blank jobs'));
    }, [store]),
  );

  const { data, error } = useLiveQuery(
    useCallback(
      async (from: Store) => ({ jobs: await listJobs(from, filter, limit), filter }),
      [filter, limit],
    ),
  );

  const changeFilter = (changes: Partial<JobFilter>) => {
    setFilter({ ...filter, ...changes });
    setLimit(JOBS_PER_PAGE);
  };

  const startJob = () =>
    creating.run(async () => {
      const jobId = await createJob(store, defaultCurrency(getLocales()[0]));
      // A filter that is left on could hide the new job.
      changeFilter(EVERYTHING);
      navigation.navigate('Job', { jobId });
    });

  const isEmpty = data?.jobs.length === 0;
  const isFiltered = data !== undefined && (data.filter.search.trim() !== '' || data.filter.status !== null);

  return (
    <View style={styles.screen}>
      <View style={styles.top}>
        <View style={styles.filters}>
          <SearchField
            label="Search jobs"
            placeholder="Client or address"
            value={filter.search}
            onChange={(search) => changeFilter({ search })}
          />
          <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
            <Pills
              label="Status"
              options={STATUS_OPTIONS}
              value={filter.status}
              onChange={(status) => changeFilter({ status })}
            />
          </ScrollView>
          <SyncBanner navigation={navigation} />
          {error !== null && <Banner tone="danger" message={`The jobs could not be read. ${error}`} />}
        </View>
      </View>

      {!isEmpty ? (
        <FlashList
          data={data?.jobs}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          onEndReached={() => data?.jobs.length === limit && setLimit(limit * 2)}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <JobCard job={item} onPress={() => navigation.navigate('Job', { jobId: item.id })} />
            </View>
          )}
        />
      ) : isFiltered ? (
        <EmptyState
          icon="search-outline"
          title="No matching jobs"
          hint="Try another name, address or status."
        >
          <Button label="Show all jobs" look="secondary" onPress={() => changeFilter(EVERYTHING)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="briefcase-outline"
          title="No jobs yet"
          hint="Start a job, photograph it before and after, and send your client the proof."
        />
      )}

      <Footer>
        <Button label="New job" icon="add" onPress={startJob} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  filters: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  list: { paddingVertical: 10 },
  item: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.md / 2 },
});
