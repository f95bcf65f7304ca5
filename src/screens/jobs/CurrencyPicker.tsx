import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CURRENCIES } from '@/core/money/currencies';
import { foldForSearch } from '@/core/search';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { inputStyle } from '@/src/components/Field';
import { Icon } from '@/src/components/Icon';
import { SearchField } from '@/src/components/SearchField';
import { Sheet } from '@/src/components/Sheet';
import { Touchable } from '@/src/components/Touchable';
import { colors, space } from '@/src/config/theme';

interface Props {
  value: string;
  onChange(code: string): void;
  locked: boolean;
}

export function CurrencyPicker({ value, onChange, locked }: Props) {
  const [search, setSearch] = useState<string | null>(null);
  const close = () => setSearch(null);
  return (
    <View style={styles.field}>
      <AppText kind="label">Currency</AppText>
      <Touchable
        aria-label={`Currency, ${value}`}
        disabled={locked}
        onPress={() => setSearch('')}
        style={[inputStyle, styles.row]}
      >
        <AppText>{value}</AppText>
        <Icon name="chevron-down" color={colors.secondary} size={18} />
      </Touchable>
      {search !== null && (
        <Sheet title="Currency" onClose={close}>
          <SearchField
            label="Search currencies"
            placeholder="Name or code"
            value={search}
            onChange={setSearch}
          />
          <FlatList
            data={CURRENCIES.filter(({ code, name }) =>
              foldForSearch(`${code} ${name}`).includes(foldForSearch(search)),
            )}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<AppText kind="hint">No currency with two decimals matches.</AppText>}
            renderItem={({ item: { code, name } }) => (
              <Touchable
                style={styles.row}
                onPress={() => {
                  onChange(code);
                  close();
                }}
              >
                <AppText kind={code === value ? 'strong' : 'body'}>{`${code} · ${name}`}</AppText>
              </Touchable>
            )}
          />
          <Button label="Cancel" look="secondary" onPress={close} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
