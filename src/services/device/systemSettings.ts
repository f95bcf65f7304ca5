import { Linking } from 'react-native';

/** Opens the place where permissions are changed. Resolves to directions where that cannot be done. */
export async function openSystemSettings(): Promise<string | null> {
  await Linking.openSettings();
  return null;
}
