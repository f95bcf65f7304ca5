import { format } from 'date-fns/format';
import { setStringAsync } from 'expo-clipboard';
import { useCallback, useState } from 'react';

import { LINK_LIFETIMES, type LinkLifetime, type PortalLink } from '../../../core/wire/portal';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { colors } from '../../config/theme';
import { useAccount } from '../../context/AccountContext';
import { useDialogs } from '../../context/DialogContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useStore } from '../../context/StoreContext';
import { useSync } from '../../context/SyncContext';
import { useLive } from '../../context/useLive';
import { useAttempt, useTask } from '../../context/useTask';
import type { Navigator, ScreenProps } from '../../navigation/routes';
import { shareLink } from '../../services/device/shareLink';
import { loadPortal, queuePublish, type PortalState } from '../../services/portal/portal';
import { queueRevocation } from '../../services/portal/revoking';
import type { Store } from '../../services/store';
import { counted } from '../../utils/words';
import { useProGate } from '../account/useProGate';
import { SyncBanner } from '../jobs/SyncBanner';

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
      <AppText kind="hint">{`${expiry} · ${counted(viewCount, 'view')}`}</AppText>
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
  const { ask } = useDialogs();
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
      if (await ask({ ...question, confirm: 'Revoke', destructive: true }))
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

export function PortalLinkSheet({ navigation, route }: ScreenProps<'PortalLink'>) {
  const { jobId } = route.params;
  const live = useLive(useCallback((store: Store) => loadPortal(store, jobId), [jobId]));
  return (
    <Loaded live={live} subject="link">
      {(portal) => <LinkControls navigation={navigation} jobId={jobId} {...portal} />}
    </Loaded>
  );
}
