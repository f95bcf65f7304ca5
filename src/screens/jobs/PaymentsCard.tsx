import { format } from 'date-fns/format';
import { Fragment } from 'react';

import { formatMoney } from '@/core/money/format';
import type { Payment } from '@/core/wire/portal';
import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { Banner } from '@/src/components/Banner';
import { Card } from '@/src/components/Card';
import { useAccount } from '@/src/context/AccountContext';
import { usePreferences } from '@/src/context/PreferencesContext';

const FLAGS = {
  paidTwice: 'The client paid a second time. Refund this payment with your payment provider.',
  amountChanged: 'The amount was changed while the client was paying. The job now shows what they paid.',
};

export function PaymentsCard({ payments }: { payments: Payment[] }) {
  const { dateFormat } = usePreferences();
  const { session } = useAccount();
  if (payments.length === 0) return null;
  return (
    <Card title="Card payment" aside={session?.account.isTest && <Badge label="Test" tone="warning" />}>
      {payments.map(({ id, amount, tipAmount, currency, status, flag, paidAt, createdAt }) => (
        <Fragment key={id}>
          <AppText kind="strong">{`${formatMoney(amount, currency)}${tipAmount > 0 ? ` + ${formatMoney(tipAmount, currency)} tip` : ''}`}</AppText>
          <AppText kind="hint">{`Paid on ${format(paidAt ?? createdAt, dateFormat)}${status === 'refunded' ? ', then refunded' : ''}`}</AppText>
          {flag !== null && <Banner tone="warning" message={FLAGS[flag]} />}
        </Fragment>
      ))}
    </Card>
  );
}
