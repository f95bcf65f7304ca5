import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { useCallback, useState } from 'react';

import { LINK_LIFETIMES, type LinkLifetime, type PortalLink } from '@/core/wire/portal';
import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { Pills } from '@/src/components/Pills';
import { SyncBanner } from '@/src/components/SyncBanner';
import { colors } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { useDialogs } from '@/src/context/DialogContext';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useStore } from '@/src/context/StoreContext';
import { useSync } from '@/src/context/SyncContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useProGate } from '@/src/hooks/useProGate';
import { useAttempt, useTask } from '@/src/hooks/useTask';
import { shareLink } from '@/src/services/device/shareLink';
import { loadPortal, queuePublish, type PortalState } from '@/src/services/portal/portal';
import { queueRevocation } from '@/src/services/portal/revocations';
import type { Store } from '@/src/services/store/store';
import type { Navigator, ScreenProps } from '@/src/types/routes';
import { pluralize } from '@/src/utils/pluralize';

const LIFETIME_OPTIONS = LINK_LIFETIMES.map((value) => ({
  value,
  label: value === null ? 'Never' : `${value} days`,
}));

function LinkCard({ url, viewCount, expiresAt }: PortalLink) {
  const { dateFormat } = usePreferences();
  const { session } = useAccount();
  const { run } = useTask('The link could not be shared');
  const [copied, setCopied] = useState(false);
  const copy = async () => setCopied(await setStringAsync(url));
  const expiry = expiresAt === null ? 'Never expires' : `Expires on ${format(expiresAt, dateFormat)}`;
  return (
    <Card title="Your client’s link" aside={session?.account.isTest && <Badge label="Test" tone="warning" />}>
      <AppText selectable color={colors.deep}>
        {url}
      </AppText>
      <AppText kind="hint">{`${expiry} · ${pluralize(viewCount, 'view')}`}</AppText>
      <ButtonRow>
        <Button
          label="Share link"
          icon="share-outline"
          onPress={() => run(async () => (await shareLink(url)) || copy())}
        />
        <Button label="Copy link" icon="copy-outline" look="secondary" onPress={() => run(copy)} />
      </ButtonRow>
      {copied && <Banner tone="success" message="Copied" />}
    </Card>
  );
}

function LinkControls({
  navigation,
  jobId,
  link,
  queued,
  revoking,
}: PortalState & { navigation: Navigator; jobId: string }) {
  const store = useStore();
  const { showConfirm } = useDialogs();
  const { session } = useAccount();
  const { reachesServer } = useSync();
  const asPro = useProGate(navigation);
  const attempt = useAttempt('The link was not changed');
  const target = queued ?? link;

  if (!target) {
    return revoking ? (
      <EmptyState
        icon="time-outline"
        title="Revoking the link"
        hint={reachesServer ? 'This takes a moment.' : 'It stays live until this device reconnects.'}
      />
    ) : (
      <EmptyState icon="unlink-outline" title="No live link" hint="Publish the report to make a new one." />
    );
  }

  const publishFor = (lifetime: LinkLifetime) =>
    attempt(() => asPro((accountId) => queuePublish(store, accountId, jobId, target.reportId, lifetime)));
  const confirmRevoke = () =>
    attempt(async () => {
      const question = {
        title: 'Revoke this link?',
        message: 'Your client can no longer open it. Publishing again makes a new link.',
      };
      if (await showConfirm({ ...question, confirm: 'Revoke', destructive: true }))
        await queueRevocation(store, jobId);
    });
  const progress =
    session?.account.plan !== 'pro'
      ? 'Will publish when Pro is active'
      : reachesServer
        ? 'Uploading and publishing…'
        : 'Will publish when online';

  return (
    <Page>
      <SyncBanner navigation={navigation} />
      {revoking && !reachesServer && (
        <Banner tone="warning" message="The revoked link stays live until this device reconnects." />
      )}
      {queued?.failure === null && <Banner tone="info" message={progress} />}
      {queued?.failure && (
        <Banner
          tone="danger"
          message={`Not published. ${queued.failure}`}
          action={{ label: 'Try again', onPress: () => publishFor(queued.expiresInDays) }}
        />
      )}
      {link && <LinkCard key={link.id} {...link} />}
      <Card title="Expiry">
        <Pills label="Expiry" options={LIFETIME_OPTIONS} value={target.expiresInDays} onChange={publishFor} />
        <AppText kind="hint">
          Anyone with the link can see the published report. Later edits show only when you publish again.
        </AppText>
      </Card>
      {link ? (
        <Button label="Revoke" icon="unlink-outline" look="quietDanger" onPress={confirmRevoke} />
      ) : (
        <Button
          label="Cancel publishing"
          look="quietDanger"
          onPress={() => attempt(() => queueRevocation(store, jobId))}
        />
      )}
    </Page>
  );
}

export function PortalLinkScreen({ navigation, route }: ScreenProps<'PortalLink'>) {
  const { jobId } = route.params;
  const query = useLiveQuery(useCallback((store: Store) => loadPortal(store, jobId), [jobId]));
  return (
    <Loaded query={query} subject="link">
      {(portal) => <LinkControls navigation={navigation} jobId={jobId} {...portal} />}
    </Loaded>
  );
}
