import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { GradientPage } from '@/src/components/GradientPage';
import { Icon } from '@/src/components/Icon';
import { colors, space } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTask } from '@/src/hooks/useTask';
import type { Entitlement } from '@/src/services/billing/billing';
import type { ScreenProps } from '@/src/types/routes';

const BENEFITS = ['Your jobs on all your devices', 'A web link for each client', 'Card payments and tips'];

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const { session, connection } = useAccount();
  const activating = useTask('Pro is not active yet');
  const { entitlement, isTest, getPlans, purchase, restore } = usePlan();
  const { dateFormat } = usePreferences();
  const { data: plans = [], error } = useLiveQuery(getPlans);
  const buying = useTask('Nothing was bought');
  const restoring = useTask('Nothing was restored');

  const expiresAt = session ? session.account.proExpiresAt : (entitlement?.expiresAt ?? null);
  const hasLapsed = session?.account.plan === 'free';
  const expiry = expiresAt === null ? null : format(expiresAt, dateFormat);

  const activate = async (bought: Entitlement | null) => {
    if (!bought) return;
    if (!session || session.expired) navigation.replace('SignIn');
    else await activating.run(() => connection.redeem(bought.receipt));
  };

  return (
    <GradientPage icon="star" title="Pro plan">
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color={colors.success} />
          <AppText>{benefit}</AppText>
        </View>
      ))}
      {expiry !== null &&
        (hasLapsed ? (
          <Banner
            tone="warning"
            message={`Pro ended on ${expiry}. Sync and links are paused until you renew.`}
          />
        ) : (
          <Banner tone="success" message={`You have Pro until ${expiry}.`} />
        ))}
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
    </GradientPage>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  plan: { gap: space.xs },
});
