import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { usePlan } from '../../context/PlanContext';
import type { ScreenProps } from '../../navigation/routes';

export function ProCard({ navigation }: Pick<ScreenProps<'Settings'>, 'navigation'>) {
  const { entitlement } = usePlan();
  const upgrade = () => navigation.navigate('Upgrade');
  return (
    <Card title="Pro">
      <SettingsRow icon="person-outline" label="Account" detail="Not signed in" onPress={upgrade} />
      <SettingsRow icon="star-outline" label={entitlement ? 'Manage plan' : 'Upgrade'} onPress={upgrade} />
      <SettingsRow icon="card-outline" label="Payments setup" onPress={upgrade} />
    </Card>
  );
}
