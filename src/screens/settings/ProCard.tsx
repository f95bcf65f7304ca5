import { Card } from '@/src/components/Card';
import { SettingsRow } from '@/src/components/SettingsRow';
import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useProGate } from '@/src/hooks/useProGate';
import { useAttempt } from '@/src/hooks/useTask';
import { loadSyncSummary } from '@/src/services/sync/summary';
import type { Navigator } from '@/src/types/routes';

export function ProCard({ navigation }: { navigation: Navigator }) {
  const { session } = useAccount();
  const { entitlement } = usePlan();
  const { data: summary } = useLiveQuery(loadSyncSummary);
  const asPro = useProGate(navigation);
  const attempt = useAttempt('Payments setup could not be opened');
  const hasPlan = session ? session.account.proExpiresAt !== null : entitlement !== null;
  return (
    <Card title="Pro">
      <SettingsRow
        icon="person-outline"
        label="Account"
        detail={session?.account.email ?? 'Not signed in'}
        onPress={() => navigation.navigate(session ? 'Account' : 'SignIn')}
      />
      <SettingsRow
        icon="star-outline"
        label={hasPlan ? 'Manage plan' : 'Upgrade'}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <SettingsRow
        icon="card-outline"
        label="Payments setup"
        onPress={() => attempt(() => asPro(() => navigation.navigate('PaymentsSetup')))}
      />
      {Boolean(summary?.versions) && (
        <SettingsRow
          icon="git-compare-outline"
          label="Other versions"
          onPress={() => navigation.navigate('Versions')}
        />
      )}
    </Card>
  );
}
