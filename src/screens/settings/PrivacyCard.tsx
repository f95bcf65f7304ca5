import { openBrowserAsync } from 'expo-web-browser';

import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from '@/core/wire/account';
import { Card } from '@/src/components/Card';
import { SettingsRow } from '@/src/components/SettingsRow';
import { BACKEND_URL } from '@/src/config/backend';
import { useTask } from '@/src/hooks/useTask';

export function PrivacyCard() {
  const { run } = useTask('The page could not be opened');
  if (BACKEND_URL === null) return null;
  const open = (path: string) => run(() => openBrowserAsync(BACKEND_URL + path));
  return (
    <Card title="Privacy">
      <SettingsRow
        icon="shield-checkmark-outline"
        label="Privacy policy"
        onPress={() => open(PRIVACY_PATH)}
      />
      <SettingsRow
        icon="person-remove-outline"
        label="Delete an account"
        detail="On the web. Jobs on this device stay"
        onPress={() => open(DELETE_ACCOUNT_PATH)}
      />
    </Card>
  );
}
