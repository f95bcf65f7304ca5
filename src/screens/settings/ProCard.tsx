import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { useAccount } from '../../context/AccountContext';
import { usePlan } from '../../context/PlanContext';
import { useLive } from '../../context/useLive';
import { useAttempt } from '../../context/useTask';
import type { Navigator } from '../../navigation/routes';
import { loadStanding } from '../../services/sync/standing';
import { useProGate } from '../account/useProGate';

export function ProCard({ navigation }: { navigation: Navigator }) {
  const { session } = useAccount();
  const { entitlement } = usePlan();
  const { data: standing } = useLive(loadStanding);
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
      {Boolean(standing?.versions) && (
        <SettingsRow
          icon="git-compare-outline"
          label="Other versions"
          onPress={() => navigation.navigate('Versions')}
        />
      )}
    </Card>
  );
}
