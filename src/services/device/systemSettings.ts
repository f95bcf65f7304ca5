import { Linking, Platform } from 'react-native';

import type { OpenSystemSettings } from './systemSettings.types';

export const openSystemSettings: OpenSystemSettings = async (page) => {
  if (page === 'app') await Linking.openSettings();
  else if (Platform.OS === 'android') await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  // iOS lets an app open only its own page.
  else return 'Open Settings, choose Privacy & Security, and turn on Location Services.';
  return null;
};
