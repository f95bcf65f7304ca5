import { openBrowserAsync } from 'expo-web-browser';
import { ActivityIndicator } from 'react-native';

import type { PayoutStatus } from '@/core/wire/account';
import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Banner } from '@/src/components/Banner';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Page } from '@/src/components/Page';
import { ToggleRow } from '@/src/components/ToggleRow';
import { colors, type Tone } from '@/src/config/theme';
import { useAccount } from '@/src/context/AccountContext';
import { usePayouts } from '@/src/hooks/useServerQuery';
import { useTask } from '@/src/hooks/useTask';

const STATUSES: Record<PayoutStatus, { label: string; tone: Tone; hint: string }> = {
  none: {
    label: 'Not connected',
    tone: 'neutral',
    hint: 'Connect a payout account, and clients can pay by card through their link.',
  },
  pending: {
    label: 'Pending',
    tone: 'warning',
    hint: 'The provider has not approved your account yet. Connect again to finish any open steps.',
  },
  active: { label: 'Active', tone: 'success', hint: 'Clients can pay by card through their link.' },
};

export function PaymentsSetupScreen() {
  const { session } = useAccount();
  const { data, error, reload, onboardingUrl, setTips } = usePayouts();
  const connecting = useTask('Onboarding could not be opened');
  const switching = useTask('The setting was not saved');
  const shown = data && STATUSES[data.status];

  return (
    <Page>
      {error !== null && (
        <Banner tone="danger" message={error} action={{ label: 'Try again', onPress: reload }} />
      )}
      {session?.account.isTest && (
        <Banner tone="warning" message="These are test payments. No money moves." />
      )}
      {!data && error === null && <ActivityIndicator color={colors.primary} aria-label="Loading" />}
      {data && shown && (
        <Card title="Card payments" aside={<Badge label={shown.label} tone={shown.tone} />}>
          <AppText kind="hint">
            {data.available
              ? shown.hint
              : 'This server has no payment provider, so card payments are not available.'}
          </AppText>
          {data.available && data.status !== 'active' && (
            <Button
              label="Connect"
              busy={connecting.busy}
              onPress={() => connecting.run(async () => openBrowserAsync(await onboardingUrl()))}
            />
          )}
          {data.available && (
            <ToggleRow
              label="Tips"
              value={data.tipsEnabled}
              onChange={(enabled) => switching.run(() => setTips(enabled))}
            />
          )}
        </Card>
      )}
    </Page>
  );
}
