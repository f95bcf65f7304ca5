import { format } from 'date-fns/format';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { GradientPage } from '@/src/components/GradientPage';
import { Icon } from '@/src/components/Icon';
import { BACKEND_URL } from '@/src/config/backend';
import { colors, space } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useSignInOptions } from '@/src/hooks/useServerQuery';
import type { Navigator, ScreenProps } from '@/src/types/routes';
import { PlanOffers } from './PlanOffers';

const BENEFITS = ['Your jobs on all your devices', 'A web link for each client', 'Card payments and tips'];

/** Only a sandbox accepts a test purchase, so it is offered nowhere else. */
function WithoutStoreBilling({ navigation }: { navigation: Navigator }) {
  const { session } = useAccount();
  const { data: server, error, reload } = useSignInOptions();
  if (BACKEND_URL === null)
    return <Banner tone="info" message="Pro needs a server, and this build of the app has none." />;
  if (server?.isTest) return <PlanOffers navigation={navigation} />;
  if (!server)
    return error === null ? (
      <ActivityIndicator color={colors.primary} aria-label="Loading" />
    ) : (
      <Banner tone="danger" message={error} action={{ label: 'Try again', onPress: reload }} />
    );
  return (
    <>
      <Banner
        tone="info"
        message="Pro is not sold in this app. Whoever runs your server gives it to your account."
      />
      {!session && <Button label="Sign in" onPress={() => navigation.replace('SignIn')} />}
    </>
  );
}

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>) {
  const { session } = useAccount();
  const { entitlement, isTest } = usePlan();
  const { dateFormat } = usePreferences();

  const expiresAt = session ? session.account.proExpiresAt : (entitlement?.expiresAt ?? null);
  const hasLapsed = session?.account.plan === 'free';
  const expiry = expiresAt === null ? null : format(expiresAt, dateFormat);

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
      {isTest ? <WithoutStoreBilling navigation={navigation} /> : <PlanOffers navigation={navigation} />}
    </GradientPage>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
