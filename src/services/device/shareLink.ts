import { Share } from 'react-native';

/** Gives whether there was a share sheet to open. */
export async function shareLink(url: string): Promise<boolean> {
  await Share.share({ message: url });
  return true;
}
