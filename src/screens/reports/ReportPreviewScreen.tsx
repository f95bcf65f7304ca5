import { useCallback, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { EmptyState } from '@/src/components/EmptyState';
import { FailureView } from '@/src/components/FailureView';
import { Loaded } from '@/src/components/Loaded';
import { Footer } from '@/src/components/Page';
import { COLUMN, space } from '@/src/config/theme';
import { useStore } from '@/src/context/StoreContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useProGate } from '@/src/hooks/useProGate';
import { useShareTask } from '@/src/hooks/useShareTask';
import { useTask } from '@/src/hooks/useTask';
import { queuePublish } from '@/src/services/portal/portal';
import { shareReport } from '@/src/services/reports/pdfFile';
import { loadReportState, type ReportState } from '@/src/services/reports/reports';
import type { Store } from '@/src/services/store/store';
import type { ScreenProps } from '@/src/types/routes';
import { GenerationProgress } from './GenerationProgress';
import { PdfViewer } from './PdfViewer';
import { useGeneration, type Generation } from './useGeneration';

interface ContentProps extends ReportState {
  generation: Generation;
  onEditProfile(): void;
}

/** Only the most pressing, so that a small phone keeps room for the pages. */
function noticeFor(props: ContentProps): ComponentProps<typeof Banner> | null {
  const { error, start } = props.generation;
  if (error !== null) {
    const message = `${error} This is the previous report.`;
    return { tone: 'danger', message, action: { label: 'Try again', onPress: start } };
  }
  if (props.stale)
    return { tone: 'warning', message: 'This report is out of date. Regenerate it to share it.' };
  if (!props.profileIsBlank) return null;
  const action = { label: 'Add details', onPress: props.onEditProfile };
  return { tone: 'info', message: 'Put your logo and business details on your reports.', action };
}

function Content(props: ContentProps) {
  const { report, generation } = props;
  const { progress, error, start } = generation;
  if (progress) return <GenerationProgress progress={progress} />;
  if (!report) {
    return error === null ? (
      <EmptyState icon="document-text-outline" title="No report yet" hint="Tap Regenerate to make one." />
    ) : (
      <FailureView title="The report was not made" message={error} action="Try again" onAction={start} />
    );
  }

  const notice = noticeFor(props);
  return (
    <>
      {notice && (
        <View style={styles.notice}>
          <Banner {...notice} />
        </View>
      )}
      <PdfViewer key={report.id} pdfUri={report.pdfUri} />
    </>
  );
}

export function ReportPreviewScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { jobId, generate = false } = route.params;
  const store = useStore();
  const query = useLiveQuery(useCallback((from: Store) => loadReportState(from, jobId), [jobId]));
  const generation = useGeneration(jobId, generate);
  const sharing = useShareTask('The PDF could not be shared');
  const publishing = useTask('The link was not published');
  const asPro = useProGate(navigation);
  const generating = generation.progress !== null;
  const stale = query.data?.stale ?? false;
  const sendable = Boolean(query.data?.report) && !stale && !generating;

  const publish = (reportId: string) =>
    publishing.run(() =>
      asPro(async (accountId) => {
        await queuePublish(store, accountId, jobId, reportId);
        navigation.navigate('PortalLink', { jobId });
      }),
    );

  return (
    <Loaded query={query} subject="report">
      {(state) => (
        <View style={styles.screen}>
          <Content
            {...state}
            generation={generation}
            onEditProfile={() => navigation.navigate('BusinessProfile')}
          />
          <Footer>
            <ButtonRow>
              <Button
                label="Share PDF"
                icon="share-outline"
                disabled={!sendable}
                busy={sharing.busy}
                onPress={() => sharing.run((options) => shareReport(store, jobId, options))}
              />
              <Button
                label="Regenerate"
                look={stale ? 'primary' : 'secondary'}
                disabled={generating || sharing.busy}
                onPress={generation.start}
              />
            </ButtonRow>
            <Button
              label="Publish portal link"
              icon="link-outline"
              look="secondary"
              disabled={!sendable}
              onPress={() => state.report && publish(state.report.id)}
            />
          </Footer>
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { ...COLUMN, paddingHorizontal: space.md, paddingVertical: space.sm },
});
