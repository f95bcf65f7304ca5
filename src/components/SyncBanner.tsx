import type { Tone } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { useSync } from '@/src/context/SyncContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useAttempt } from '@/src/hooks/useTask';
import { loadSyncSummary } from '@/src/services/sync/summary';
import type { Navigator } from '@/src/types/routes';
import { Banner } from './Banner';

function SignedInBanner({ navigation }: { navigation: Navigator }) {
  const { session } = useAccount();
  const { failure, retry } = useSync();
  const { data: summary } = useLiveQuery(loadSyncSummary);
  const attempt = useAttempt('Sync could not be retried');
  const banner = (tone: Tone, message: string, label: string, onPress: () => void) => (
    <Banner tone={tone} message={message} action={{ label, onPress }} />
  );
  const showVersions = () => navigation.navigate('Versions');
  const trouble = failure === null ? summary?.failure : `Sync failed. ${failure}`;

  if (session?.expired)
    return banner('warning', 'Sync is paused.', 'Sign in', () => navigation.navigate('SignIn'));
  if (trouble) return banner('danger', trouble, 'Retry', () => attempt(retry));
  if (summary?.conflicts)
    return banner('warning', 'Two devices changed the same thing.', 'Pick a version', showVersions);
  if (summary?.replaced)
    return banner('info', 'A change on one device replaced another’s.', 'Review', showVersions);
  if (session?.account.plan === 'free' && session.account.proExpiresAt !== null) {
    return banner('warning', 'Pro has ended, so sync and links are paused.', 'Renew', () =>
      navigation.navigate('Upgrade'),
    );
  }
  return null;
}

/** The one thing that sync most needs from the user, if they are signed in and there is any. */
export function SyncBanner({ navigation }: { navigation: Navigator }) {
  return useAccount().session && <SignedInBanner navigation={navigation} />;
}
