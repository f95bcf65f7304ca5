import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { space } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTask } from '@/src/hooks/useTask';
import type { Entitlement } from '@/src/services/billing/billing';
import type { Navigator } from '@/src/types/routes';

export function PlanOffers({ navigation }: { navigation: Navigator }) {
  const { session, connection } = useAccount();
  const { isTest, getPlans, purchase, restore } = usePlan();
  const { data: plans = [], error } = useLiveQuery(getPlans);
  const activating = useTask('Pro is not active yet');
  const buying = useTask('Nothing was bought');
  const restoring = useTask('Nothing was restored');

  const activate = async (bought: Entitlement | null) => {
    if (!bought) return;
    if (!session || session.expired) navigation.replace('SignIn');
    else await activating.run(() => connection.redeem(bought.receipt));
  };

  return (
    <>
      {isTest && <Banner tone="warning" message="These are test purchases. No money moves." />}
      {error !== null && <Banner tone="danger" message={`The plans could not be loaded. ${error}`} />}
      {plans.map(({ id, title, price }) => (
        <View key={id} style={styles.plan}>
          <Button
            label={`Buy ${title}`}
            disabled={buying.busy}
            onPress={() => buying.run(() => purchase(id).then(activate))}
          />
          <AppText kind="fine" centred>
            {price}
          </AppText>
        </View>
      ))}
      <Button
        label="Restore purchase"
        look="quiet"
        busy={restoring.busy}
        onPress={() => restoring.run(() => restore().then(activate))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.xs },
});
