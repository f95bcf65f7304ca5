import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { isInForeground, onAppStateChange } from '../../services/device/foreground';

/** Asks for the camera once, and looks again whenever the user comes back, as from the system's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
    return onAppStateChange(() => {
      if (!isInForeground()) return;
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAccess('granted'),
        () => undefined,
      );
    });
  }, []);

  return access;
}
