import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { GradientPage } from '../../components/GradientPage';
import { Icon } from '../../components/Icon';
import { colors, space } from '../../config/theme';
import { usePlan } from '../../context/PlanContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useLive } from '../../context/useLive';
import { useTask } from '../../context/useTask';

const BENEFITS = ['Your jobs on all your devices', 'A web link for each client', 'Card payments and tips'];

export function Upgrade() {
  const { entitlement, isTest, getPlans, purchase, restore } = usePlan();
  const { dateFormat } = usePreferences();
  const { data: plans = [], error } = useLive(getPlans);
  const buying = useTask('Nothing was bought');
  const restoring = useTask('Nothing was restored');

  return (
    <GradientPage icon="star" title="Pro plan">
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color={colors.success} />
          <AppText>{benefit}</AppText>
        </View>
      ))}
      {entitlement && (
        <Banner tone="success" message={`You have Pro until ${format(entitlement.expiresAt, dateFormat)}.`} />
      )}
      {isTest && <Banner tone="warning" message="These are test purchases. No money moves." />}
      {error !== null && <Banner tone="danger" message={`The plans could not be loaded. ${error}`} />}
      {plans.map(({ id, title, price }) => (
        <View key={id} style={styles.plan}>
          <Button
            label={`Buy ${title}`}
            disabled={buying.busy}
            onPress={() => buying.run(() => purchase(id))}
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
        onPress={() => restoring.run(restore)}
      />
    </GradientPage>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  plan: { gap: space.xs },
});
