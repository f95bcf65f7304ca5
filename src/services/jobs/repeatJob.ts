import { distinctCaptions } from '@/core/captions';
import { inReportOrder } from '@/core/jobs';
import { MAX_PHOTOS_PER_JOB } from '@/core/limits';
import { UserError } from '@/src/utils/errors';
import { selectPhotos } from '../photos/photos';
import type { Store } from '../store/store';
import { insertJob, selectJob } from './jobs';
import { searchTextOf } from './searchText';

/** Starts a draft for the same client, address and amount, which suggests the job's captions. Gives its id. */
export function repeatJob(store: Store, jobId: string): Promise<string> {
  return store.database.write(async (db) => {
    const job = await selectJob(db, jobId);
    if (!job) throw new UserError('It has been deleted.');
    const { clientName, clientPhone, clientEmail, address, amountDue, amountDraft, currency } = job;
    const kept = { clientName, clientPhone, clientEmail, address, amountDue, amountDraft, currency };
    const own = distinctCaptions(inReportOrder(await selectPhotos(db, jobId)).map(({ caption }) => caption));
    const repeatedCaptions = own.length > 0 ? own.slice(0, MAX_PHOTOS_PER_JOB) : job.repeatedCaptions;
    return insertJob(db, store, { ...kept, searchText: searchTextOf(kept), repeatedCaptions });
  });
}
