import { loadJobView } from '@/src/services/jobs/jobView';
import { listJobs } from '@/src/services/jobs/list';
import { loadReportState } from '@/src/services/reports/reports';
import { loadPreferences } from '@/src/services/settings/preferences';
import { loadProfile } from '@/src/services/settings/profile';

/** All that the screens can show, as the services give it. */
export async function readEverything(store) {
  const jobs = [];
  for (const { id } of await listJobs(store, { search: '', status: null }, 100))
    jobs.push({ ...(await loadJobView(store, id)), ...(await loadReportState(store, id)) });
  return { jobs, profile: await loadProfile(store), preferences: await loadPreferences(store) };
}
