import { StyleSheet } from 'react-native';

import { TEXT_LIMITS } from '@/core/limits';
import type { BusinessDetails } from '@/core/records';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { Field } from '@/src/components/Field';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { SaveFailure } from '@/src/components/SaveFailure';
import { StoredImage } from '@/src/components/StoredImage';
import { useStore } from '@/src/context/StoreContext';
import { useAutosave } from '@/src/hooks/useAutosave';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTask } from '@/src/hooks/useTask';
import { chooseLogo } from '@/src/services/settings/logo';
import { loadProfile, updateProfile } from '@/src/services/settings/profile';
import type { BusinessProfile } from '@/src/types/rows';

function ProfileForm({ stored }: { stored: BusinessProfile }) {
  const store = useStore();
  const logo = useTask('The logo was not changed');
  const form = useAutosave(stored, (changes, previousValues) =>
    updateProfile(store, changes, previousValues),
  );
  const textOf = (key: keyof BusinessDetails) => ({
    limit: TEXT_LIMITS[key],
    value: form.values[key],
    onChange: (text: string) => form.change({ [key]: text }),
  });

  return (
    <Page footer={form.error !== null && <SaveFailure form={form} />}>
      <AppText kind="hint">These details are shown on every report, and saved as you type.</AppText>
      <Card title="Logo">
        {stored.logoUri !== null && (
          <StoredImage path={stored.logoUri} fit="contain" label="Your logo" style={styles.logo} />
        )}
        <ButtonRow>
          <Button
            label="Choose logo"
            icon="image-outline"
            look="secondary"
            busy={logo.busy}
            onPress={() => logo.run(() => chooseLogo(store))}
          />
          {stored.logoUri !== null && (
            <Button
              label="Remove logo"
              look="quietDanger"
              onPress={() => logo.run(() => updateProfile(store, { logoUri: null }))}
            />
          )}
        </ButtonRow>
      </Card>
      <Card>
        <Field label="Business name" kind="name" {...textOf('name')} />
        <Field label="Phone" kind="phone" {...textOf('phone')} />
        <Field label="Email" kind="email" {...textOf('email')} />
        <Field label="Website" kind="url" {...textOf('website')} />
        <Field label="Licence number" kind="code" {...textOf('licenceNo')} />
        <Field label="Payment instructions" lines={5} {...textOf('paymentInstructions')} />
      </Card>
    </Page>
  );
}

export function BusinessProfileScreen() {
  return (
    <Loaded query={useLiveQuery(loadProfile)} subject="profile">
      {(profile) => <ProfileForm stored={profile} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  logo: { height: 96 },
});
