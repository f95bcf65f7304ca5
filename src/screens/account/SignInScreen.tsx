import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { SignInMethod } from '@/core/wire/account';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { GradientPage } from '@/src/components/GradientPage';
import { colors } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { NOT_SIGNED_IN, useFinishSignIn } from '@/src/hooks/useFinishSignIn';
import { useSignInOptions } from '@/src/hooks/useServerQuery';
import { useTask } from '@/src/hooks/useTask';
import type { ScreenProps } from '@/src/types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { session, connection } = useAccount();
  const { data: options, error, reload } = useSignInOptions();
  const signingIn = useTask(NOT_SIGNED_IN);
  const finishSignIn = useFinishSignIn();
  const [unfinished, setUnfinished] = useState<SignInMethod | null>(null);

  const signIn = (method: SignInMethod) =>
    signingIn.run(async () => {
      const returnUrl = await connection.openSignIn(method);
      if (returnUrl === null) setUnfinished(method);
      else if ((await finishSignIn(returnUrl)) && navigation.isFocused()) navigation.goBack();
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
      {unfinished === 'email' && (
        <Banner tone="info" message="Have your code? Continue with email to enter it." />
      )}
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
