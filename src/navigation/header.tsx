import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { Icon, type IconName } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { colors, typeScale } from '@/src/config/theme';

export function HeaderButton({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Icon name={icon} color={colors.white} size={24} />
    </Touchable>
  );
}

/** The font is bold already. A browser is told so, since white on this blue has its contrast only as bold text. */
const TITLE_WEIGHT = Platform.select<object>({
  web: { fontWeight: '700', fontSynthesis: 'none' },
  default: { fontWeight: undefined },
});

export function headerOptions({
  navigation,
}: {
  navigation: { goBack(): void };
}): NativeStackNavigationOptions {
  return {
    headerStyle: { backgroundColor: colors.primary },
    headerTintColor: colors.white,
    headerTitleStyle: { ...typeScale.header, ...TITLE_WEIGHT },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    // The browser's stock arrow is small, and is an image that is missing offline.
    ...(Platform.OS === 'web' && {
      headerLeft: ({ canGoBack }) =>
        canGoBack && <HeaderButton label="Back" icon="arrow-back" onPress={navigation.goBack} />,
    }),
  };
}
