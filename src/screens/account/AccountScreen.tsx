import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Card } from '@/src/components/Card';
import { Page } from '@/src/components/Page';
import { SettingsRow } from '@/src/components/SettingsRow';
import { useAccount } from '@/src/context/AccountContext';
import { useDialogs } from '@/src/context/DialogContext';
import { useStore } from '@/src/context/StoreContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useProGate } from '@/src/hooks/useProGate';
import { useTask } from '@/src/hooks/useTask';
import { countLocalJobs, uploadLocalJobs } from '@/src/services/sync/addToAccount';
import type { ScreenProps } from '@/src/types/routes';
import { pluralize } from '@/src/utils/pluralize';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const store = useStore();
  const { session, connection } = useAccount();
  const { showConfirm } = useDialogs();
  const { data: localJobs = 0 } = useLiveQuery(countLocalJobs);
  const asPro = useProGate(navigation);
  const uploading = useTask('The jobs were not queued for upload');
  const leaving = useTask('You are still signed in');
  if (!session) return null;

  const { email, plan, isTest } = session.account;
  const confirmSignOut = () =>
    leaving.run(async () => {
      const message =
        'Your jobs stay on this device. Changes that have not synced are sent when you next sign in to this account.';
      if (!(await showConfirm({ title: 'Sign out?', message, confirm: 'Sign out' }))) return;
      await connection.signOut();
      navigation.goBack();
    });

  return (
    <Page>
      <Card
        title="Signed in"
        aside={
          <Badge
            label={`${plan === 'pro' ? 'Pro' : 'Free'}${isTest ? ' (test)' : ''}`}
            tone={plan === 'pro' ? 'success' : 'neutral'}
          />
        }
      >
        <AppText>{email}</AppText>
      </Card>
      <Card>
        {session.expired && (
          <SettingsRow
            icon="log-in-outline"
            label="Sign in again"
            detail="Sync is paused"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {localJobs > 0 && (
          <SettingsRow
            icon="cloud-upload-outline"
            label={`Upload ${pluralize(localJobs, 'local job')}`}
            task={uploading}
            onPress={() => uploading.run(() => asPro((accountId) => uploadLocalJobs(store, accountId)))}
          />
        )}
        <SettingsRow
          icon="log-out-outline"
          label="Sign out"
          destructive
          task={leaving}
          onPress={confirmSignOut}
        />
      </Card>
      <AppText kind="hint">To erase this account, use Delete all data in Settings.</AppText>
    </Page>
  );
}
