import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { isInForeground, onAppStateChange } from '@/src/services/device/foreground';
import { logAs } from '@/src/utils/log';

// A browser that cannot say counts as not having granted it.
const isGranted = () =>
  Camera.getCameraPermissionsAsync().then(({ granted }) => granted, logAs('Reading the camera permission'));

/** Android may pause the app for any request, which drops the warm GPS fix, so what is granted is not asked for. */
const obtain = async () => (await isGranted()) || (await Camera.requestCameraPermissionsAsync()).granted;

/** Asks for the camera once, and looks again whenever the user comes back, as from the system's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');

  useEffect(() => {
    void obtain()
      .catch(logAs('Asking for the camera'))
      .then((granted) => setAccess(granted ? 'granted' : 'denied'));
    return onAppStateChange(() => {
      if (isInForeground()) void isGranted().then((granted) => granted && setAccess('granted'));
    });
  }, []);

  return access;
}
