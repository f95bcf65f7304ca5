import { shareAsync } from 'expo-sharing';

import type { OpenShareSheet } from './share.types';

export const openShareSheet: OpenShareSheet = ({ uri, name, mimeType }) =>
  shareAsync(uri, { mimeType, dialogTitle: name });
