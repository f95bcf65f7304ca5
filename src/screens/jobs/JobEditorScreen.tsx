import { useCallback } from 'react';

import { missingForReport, PHASES } from '@/core/jobs';
import { isBlankJob, jobDetailsSchema } from '@/core/records';
import { AppText } from '@/src/components/AppText';
import { StatusBadge } from '@/src/components/Badge';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { Field, textInputs } from '@/src/components/Field';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { SaveFailure } from '@/src/components/SaveFailure';
import { SyncBanner } from '@/src/components/SyncBanner';
import { useDialogs } from '@/src/context/DialogContext';
import { useStore } from '@/src/context/StoreContext';
import { useSync } from '@/src/context/SyncContext';
import { useAutosave } from '@/src/hooks/useAutosave';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useShareTask } from '@/src/hooks/useShareTask';
import { useTask } from '@/src/hooks/useTask';
import { useWarmTracker } from '@/src/hooks/useWarmTracker';
import { deleteJob, updateJob } from '@/src/services/jobs/jobs';
import { loadJobView, type JobView } from '@/src/services/jobs/jobView';
import { repeatJob } from '@/src/services/jobs/repeatJob';
import { shareJobPhotos } from '@/src/services/photos/sharePhotos';
import { loadPortal } from '@/src/services/portal/portal';
import type { Store } from '@/src/services/store/store';
import type { ScreenProps } from '@/src/types/routes';
import { AmountFields } from './AmountFields';
import { PaymentsCard } from './PaymentsCard';
import { PhaseCard } from './PhaseCard';
import { useSyncLabel } from './useSyncLabel';

function JobForm({
  navigation,
  job: stored,
  photos,
  hasReport,
  portal,
}: JobView & Pick<ScreenProps<'Job'>, 'navigation'>) {
  const store = useStore();
  const { showConfirm } = useDialogs();
  const { reachesServer } = useSync();
  const syncLabel = useSyncLabel(stored.syncState);
  const sharing = useShareTask('The photos could not be shared');
  const repeating = useTask('The job could not be repeated');
  const deleting = useTask('The job could not be deleted');
  const jobId = stored.id;
  const form = useAutosave(stored, (changes, previousValues) =>
    updateJob(store, jobId, changes, previousValues),
  );
  const job = form.values;
  const missing = missingForReport({
    clientName: job.clientName,
    amountIsValid: job.amountDraft === null,
    photoCount: photos.length,
  });

  const textOf = textInputs(jobDetailsSchema, form);

  const openReport = async (generate: boolean) => {
    if (await form.flush()) navigation.navigate('Report', { jobId, generate });
  };

  const repeat = () =>
    repeating.run(async () => {
      if (await form.flush()) navigation.replace('Job', { jobId: await repeatJob(store, jobId) });
    });

  const linkNote = reachesServer
    ? ' Its link stops working.'
    : ' Its link stays live until this device reconnects.';
  const confirmDelete = () =>
    deleting.run(async () => {
      // Just after coming back to this screen, `portal` is still as it was on leaving.
      const { link } = await loadPortal(store, jobId);
      const question = {
        title: 'Delete this job?',
        message: `Its photos and reports are deleted with it.${link ? linkNote : ''}`,
      };
      if (!(await showConfirm({ ...question, confirm: 'Delete', destructive: true }))) return;
      await deleteJob(store, jobId);
      navigation.goBack();
    });

  const footer = (
    <>
      <SaveFailure form={form} />
      {sharing.busy && (
        <Banner
          tone="info"
          message="Preparing the photos"
          action={{ label: 'Cancel', onPress: sharing.cancel }}
        />
      )}
      {missing !== null && (
        <AppText kind="fine" centred>
          {missing}
        </AppText>
      )}
      <Button
        label="Generate report"
        icon="document-text-outline"
        disabled={missing !== null}
        onPress={() => openReport(true)}
      />
    </>
  );

  return (
    <Page footer={footer}>
      {job.syncState !== 'localOnly' && <SyncBanner navigation={navigation} />}
      <PaymentsCard payments={portal.payments} />
      <Card
        title="Client"
        aside={
          <>
            {syncLabel !== null && <AppText kind="fine">{syncLabel}</AppText>}
            <StatusBadge status={job.status} />
          </>
        }
      >
        <Field kind="name" {...textOf('clientName')} />
        <Field kind="name" lines={2} {...textOf('address')} />
      </Card>
      {PHASES.map((phase) => (
        <PhaseCard key={phase} navigation={navigation} jobId={jobId} phase={phase} photos={photos} />
      ))}
      <Card title="Details">
        <Field lines={5} hint="Shown to your client" {...textOf('notes')} />
        <AmountFields job={job} onChange={form.change} />
        <Field kind="phone" {...textOf('clientPhone')} />
        <Field kind="email" {...textOf('clientEmail')} />
      </Card>
      <ButtonRow>
        {(portal.link || portal.queued || portal.revoking) && (
          <Button
            label="Portal link"
            icon="link-outline"
            look="secondary"
            onPress={() => navigation.navigate('PortalLink', { jobId })}
          />
        )}
        {hasReport && (
          <Button label="View report" icon="eye-outline" look="secondary" onPress={() => openReport(false)} />
        )}
        <Button
          label="Share photos"
          icon="share-outline"
          look="secondary"
          disabled={photos.length === 0}
          busy={sharing.busy}
          progress={sharing.progress}
          onPress={() => sharing.run((options) => shareJobPhotos(store, job, options))}
        />
      </ButtonRow>
      <Button
        label="Repeat job"
        icon="repeat"
        look="secondary"
        disabled={isBlankJob(job) && photos.length === 0}
        onPress={repeat}
      />
      <Button label="Delete job" icon="trash-outline" look="quietDanger" onPress={confirmDelete} />
    </Page>
  );
}

export function JobEditorScreen({ navigation, route }: ScreenProps<'Job'>) {
  const { jobId } = route.params;
  const query = useLiveQuery(useCallback((store: Store) => loadJobView(store, jobId), [jobId]));
  useWarmTracker();
  return (
    <Loaded query={query} subject="job">
      {(view) => <JobForm navigation={navigation} {...view} />}
    </Loaded>
  );
}
