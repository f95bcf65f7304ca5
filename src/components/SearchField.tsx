import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, space, TARGET, typeScale } from '@/src/config/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 200;

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, placeholder, value, onChange }: Props) {
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.secondary} size={20} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')}>
          <Icon name="close-circle" color={colors.secondary} size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    borderRadius: radius.search,
    backgroundColor: colors.neutralTint,
  },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    color: colors.text,
  },
});
