import { StyleSheet } from 'react-native';

import { businessDetailsSchema } from '@/core/records';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { Field, textInputs } from '@/src/components/Field';
import { Loaded } from '@/src/components/Loaded';
import { Page } from '@/src/components/Page';
import { SaveFailure } from '@/src/components/SaveFailure';
import { StoredImage } from '@/src/components/StoredImage';
import { useStore } from '@/src/context/StoreContext';
import { useAutosave } from '@/src/hooks/useAutosave';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTask } from '@/src/hooks/useTask';
import { chooseLogo } from '@/src/services/settings/logo';
import { loadProfile, saveBusinessProfile } from '@/src/services/settings/profile';
import type { BusinessProfile } from '@/src/types/rows';

function ProfileForm({ stored }: { stored: BusinessProfile }) {
  const store = useStore();
  const logo = useTask('The logo was not changed');
  const form = useAutosave(stored, (changes, previousValues) =>
    saveBusinessProfile(store, changes, previousValues),
  );
  const textOf = textInputs(businessDetailsSchema, form);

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
              onPress={() => logo.run(() => saveBusinessProfile(store, { logoUri: null }))}
            />
          )}
        </ButtonRow>
      </Card>
      <Card>
        <Field kind="name" {...textOf('name')} />
        <Field kind="phone" {...textOf('phone')} />
        <Field kind="email" {...textOf('email')} />
        <Field kind="url" {...textOf('website')} />
        <Field kind="code" {...textOf('licenceNo')} />
        <Field lines={5} {...textOf('paymentInstructions')} />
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
