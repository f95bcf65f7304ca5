import { useEffect } from 'react';

import { useAccount } from '@/src/context/AccountContext';
import { useDialogs } from '@/src/context/DialogContext';
import { useStore } from '@/src/context/StoreContext';
import { updateSession } from '@/src/services/account/session';
import { countLocalJobs, uploadLocalJobs } from '@/src/services/sync/addToAccount';
import { pluralize } from '@/src/utils/pluralize';
import { useAttempt } from './useTask';

/** Once for each sign-in with Pro, offers to upload the jobs that are on this device only. */
export function useUploadOffer(): void {
  const store = useStore();
  const { session } = useAccount();
  const { showConfirm } = useDialogs();
  const attempt = useAttempt('The jobs were not queued for upload');
  const accountId = session?.account.plan === 'pro' && !session.uploadOffered ? session.account.userId : null;

  useEffect(() => {
    if (accountId === null) return;
    void attempt(async () => {
      const jobs = await countLocalJobs(store);
      const question = {
        title: `Upload ${pluralize(jobs, 'job')}?`,
        message: 'Uploaded jobs appear on your other devices. You can also do this later, under Account.',
      };
      if (jobs > 0 && (await showConfirm({ ...question, confirm: 'Upload', cancel: 'Not now' })))
        await uploadLocalJobs(store, accountId);
      await updateSession(store, { uploadOffered: true });
    });
  }, [accountId, showConfirm, attempt, store]);
}
