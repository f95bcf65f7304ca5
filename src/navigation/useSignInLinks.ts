import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { NOT_SIGNED_IN, useFinishSignIn } from '@/src/hooks/useFinishSignIn';
import { useAttempt } from '@/src/hooks/useTask';
import { onSignInLink } from '@/src/services/account/signIn';
import type { Routes } from '@/src/types/routes';

/** Finishes a sign-in that returns when its screen is no longer waiting for it. */
export function useSignInLinks(container: NavigationContainerRefWithCurrent<Routes>): void {
  const finishSignIn = useFinishSignIn();
  const attempt = useAttempt(NOT_SIGNED_IN);
  const finish = useEffectEvent((url: string) =>
    attempt(async () => {
      if ((await finishSignIn(url)) && container.getCurrentRoute()?.name === 'SignIn') container.goBack();
    }),
  );
  useEffect(() => onSignInLink((url) => void finish(url)), []);
}
