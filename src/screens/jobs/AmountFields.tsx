import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney, plainAmount } from '@/core/money/format';
import { parseAmount } from '@/core/money/parse';
import { Field } from '@/src/components/Field';
import { space } from '@/src/config/theme';
import type { Job } from '@/src/types/rows';
import { CurrencyPicker } from './CurrencyPicker';

type Amount = Pick<Job, 'amountDue' | 'amountDraft' | 'currency'>;

interface Props {
  job: Amount & Pick<Job, 'status'>;
  onChange(changes: Amount): void;
}

export function AmountFields({ job: { amountDue, amountDraft, currency, status }, onChange }: Props) {
  const [{ decimalSeparator, digitGroupingSeparator }] = useState(() => getLocales()[0]);
  const [typed, setTyped] = useState<{ text: string; amountDue: number | null } | null>(null);
  const locked = status === 'paid';

  // What the user typed stays as typed for as long as it is what the job holds.
  const stored = amountDue === null ? '' : plainAmount(amountDue, decimalSeparator === ',' ? ',' : '.');
  const text = amountDraft ?? (typed?.amountDue === amountDue ? typed.text : stored);
  const parse = (input: string, code: string) =>
    parseAmount(input, { currency: code, groupingMark: digitGroupingSeparator });
  const shown = parse(text, currency);

  const change = (input: string, code: string) => {
    const parsed = parse(input, code);
    const amount = parsed.ok ? parsed.minorUnits : null;
    setTyped(parsed.ok ? { text: input, amountDue: amount } : null);
    onChange({ amountDue: amount, amountDraft: parsed.ok ? null : input, currency: code });
  };

  const hint =
    amountDue === null ? undefined : `${formatMoney(amountDue, currency)}${locked ? ', paid' : ''}`;
  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <Field
          label="Amount due"
          kind="amount"
          value={text}
          onChange={(input) => change(input, currency)}
          hint={hint}
          error={shown.ok ? null : shown.message}
          locked={locked}
        />
      </View>
      <CurrencyPicker value={currency} onChange={(code) => change(text, code)} locked={locked} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
