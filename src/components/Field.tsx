import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { z } from 'zod';

import { describeText, type TextFieldName } from '@/core/fields';
import { colors, radius, space, typeScale } from '@/src/config/theme';
import type { Autosave } from '@/src/hooks/useAutosave';
import { AppText } from './AppText';

/** The keyboard for each kind of text. Autofill is off, as it would offer the user's own details for a client's. */
const KEYBOARDS = {
  prose: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  amount: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

const COUNTER_FROM_SHARE = 0.8;

interface Props extends Pick<TextInputProps, 'autoFocus' | 'selectTextOnFocus' | 'onSubmitEditing'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChange(text: string): void;
  kind?: keyof typeof KEYBOARDS;
  limit?: number;
  lines?: number;
  hint?: string | undefined;
  error?: string | null;
  locked?: boolean;
}

/** Gives the props that bind a `Field` to one of a record's text fields. */
export function textInputs<Schema extends z.ZodObject>(
  schema: Schema,
  { values, change }: Pick<Autosave<Record<TextFieldName<NoInfer<Schema>>, string>>, 'values' | 'change'>,
) {
  return (name: TextFieldName<Schema>) => ({
    ...describeText(schema, name),
    value: values[name],
    onChange: (text: string) => change({ [name]: text } as typeof values),
  });
}

export function Field({
  label,
  value,
  onChange,
  kind = 'prose',
  limit,
  lines = 1,
  hint,
  error,
  locked,
  ...inputProps
}: Props) {
  const [focused, setFocused] = useState(false);
  const malformed = kind === 'email' && !focused && !/^\s*(\S+@\S+\.\S+)?\s*$/.test(value);
  const message = error ?? (malformed ? 'This does not look like an email address.' : null);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText kind="label">{label}</AppText>
        {limit !== undefined && (focused || value.length >= limit * COUNTER_FROM_SHARE) && (
          <AppText kind="fine" color={value.length >= limit ? colors.dangerText : colors.secondary}>
            {`${value.length} / ${limit}`}
          </AppText>
        )}
      </View>
      <TextInput
        {...KEYBOARDS[kind]}
        {...inputProps}
        aria-label={label}
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={limit}
        multiline={lines > 1}
        readOnly={locked}
        style={[
          inputStyle,
          lines > 1 && { minHeight: 26 + lines * 20, verticalAlign: 'top' },
          locked && styles.locked,
          message !== null && styles.invalid,
        ]}
      />
      {message !== null ? (
        <AppText kind="hint" color={colors.dangerText} role="alert">
          {message}
        </AppText>
      ) : (
        hint !== undefined && <AppText kind="hint">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  input: {
    ...typeScale.body,
    minHeight: 48,
    padding: space.md,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  locked: { backgroundColor: colors.neutralTint },
  invalid: { borderColor: colors.danger },
});

export const inputStyle = styles.input;
