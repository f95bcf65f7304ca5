import { ActivityIndicator } from 'react-native';

import type { SignInMethod } from '@/core/wire/account';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { GradientPage } from '@/src/components/GradientPage';
import { colors } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { usePlan } from '@/src/context/PlanContext';
import { useSignInOptions } from '@/src/hooks/useServerQuery';
import { useAttempt, useTask } from '@/src/hooks/useTask';
import type { ScreenProps } from '@/src/types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session, connection } = useAccount();
  const { entitlement } = usePlan();
  const { data: options, error, reload } = useSignInOptions();
  const signingIn = useTask('You are not signed in');
  const attemptActivation = useAttempt('Pro is not active yet');

  const signIn = (method: SignInMethod) =>
    signingIn.run(async () => {
      if (!(await connection.signIn(method))) return;
      if (entitlement) await attemptActivation(() => connection.redeem(entitlement.receipt));
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <GradientPage icon="person" title="Sign in">
      <AppText kind="hint" centred>
        {session?.expired
          ? `Sign in again as ${session.account.email} to go on syncing. Your jobs are still here.`
          : 'Use the same address on each device. If you have Pro already, there is nothing more to buy.'}
      </AppText>
      {error !== null && (
        <Banner tone="danger" message={error} action={{ label: 'Try again', onPress: reload }} />
      )}
      {!options && error === null && <ActivityIndicator color={colors.primary} aria-label="Loading" />}
      {options?.isTest && <Banner tone="warning" message="This is a test server." />}
      {options?.email && (
        <Button
          label="Continue with email"
          icon="mail-outline"
          disabled={signingIn.busy}
          onPress={() => signIn('email')}
        />
      )}
      {typeof options?.social === 'string' && (
        <Button
          label={`Continue with ${options.social}`}
          look="secondary"
          disabled={signingIn.busy}
          onPress={() => signIn('social')}
        />
      )}
      {options && !options.email && options.social === null && (
        <Banner tone="warning" message="This server has no sign-in method set up." />
      )}
    </GradientPage>
  );
}
