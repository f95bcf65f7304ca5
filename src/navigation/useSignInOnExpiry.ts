import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/src/context/AccountContext';
import type { Routes } from '@/src/types/routes';

/** Opens Sign-in when the server refuses the session, but never over the camera: that waits until it is closed. */
export function useSignInOnExpiry(container: NavigationContainerRefWithCurrent<Routes>): void {
  const { connection } = useAccount();
  useEffect(() => {
    let due = false;
    const openIfDue = () => {
      if (!due || !container.isReady() || container.getCurrentRoute()?.name === 'Camera') return;
      due = false;
      container.navigate('SignIn');
    };
    const stops = [
      container.addListener('state', openIfDue),
      connection.onExpired(() => {
        due = true;
        openIfDue();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection, container]);
}
