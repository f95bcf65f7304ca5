import { DATE_FORMATS } from '@/core/stamp/facts';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Page } from '@/src/components/Page';
import { Pills } from '@/src/components/Pills';
import { SettingsRow } from '@/src/components/SettingsRow';
import { usePreferences } from '@/src/context/PreferencesContext';
import { useStore } from '@/src/context/StoreContext';
import { useAttempt } from '@/src/hooks/useTask';
import { updatePreferences, type Preferences } from '@/src/services/settings/preferences';
import type { ScreenProps } from '@/src/types/routes';
import { DataCard } from './DataCard';
import { PrivacyCard } from './PrivacyCard';
import { ProCard } from './ProCard';

const UNIT_OPTIONS = [
  { value: 'metres', label: 'Metres' },
  { value: 'feet', label: 'Feet' },
] as const;
const DATE_OPTIONS = DATE_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

export function SettingsMenuScreen({ navigation }: ScreenProps<'Settings'>) {
  const store = useStore();
  const preferences = usePreferences();
  const attempt = useAttempt('The setting was not saved');
  const choose = (changes: Partial<Preferences>) => attempt(() => updatePreferences(store, changes));

  return (
    <Page>
      <Card>
        <SettingsRow
          icon="business-outline"
          label="Business profile"
          detail="Logo, contacts, payment instructions"
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <SettingsRow
          icon="time-outline"
          label="Stamp style"
          onPress={() => navigation.navigate('StampStyle')}
        />
      </Card>
      <Card>
        <AppText kind="label">Units</AppText>
        <Pills
          label="Units"
          options={UNIT_OPTIONS}
          value={preferences.units}
          onChange={(units) => choose({ units })}
        />
        <AppText kind="label">Date format</AppText>
        <Pills
          label="Date format"
          options={DATE_OPTIONS}
          value={preferences.dateFormat}
          onChange={(dateFormat) => choose({ dateFormat })}
        />
      </Card>
      <ProCard navigation={navigation} />
      <DataCard onErased={navigation.goBack} />
      <PrivacyCard />
    </Page>
  );
}
