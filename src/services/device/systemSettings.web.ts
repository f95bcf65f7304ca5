import type { OpenSystemSettings } from './systemSettings.types';

export const openSystemSettings: OpenSystemSettings = async () =>
  'Select the icon beside the address bar and allow this site to use the camera and your location.';
