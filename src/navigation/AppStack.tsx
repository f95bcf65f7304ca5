import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { CrashBoundary } from '../components/CrashBoundary';
import { colors } from '../config/theme';
import { AccountDetails } from '../screens/account/AccountDetails';
import { PaymentsSetup } from '../screens/account/PaymentsSetup';
import { SignIn } from '../screens/account/SignIn';
import { Upgrade } from '../screens/account/Upgrade';
import { Versions } from '../screens/account/Versions';
import { JobEditor } from '../screens/jobs/JobEditor';
import { JobList } from '../screens/jobs/JobList';
import { JobCamera } from '../screens/photos/JobCamera';
import { PhotoViewer } from '../screens/photos/PhotoViewer';
import { PortalLinkSheet } from '../screens/reports/PortalLinkSheet';
import { preloadReports } from '../screens/reports/preload';
import { ReportPreview } from '../screens/reports/ReportPreview';
import { BusinessProfileEditor } from '../screens/settings/BusinessProfileEditor';
import { SettingsMenu } from '../screens/settings/SettingsMenu';
import { StampStyle } from '../screens/settings/StampStyle';
import { resumeScrolling } from '../services/device/scrolling';
import { HeaderButton, headerOptions } from './header';
import type { Routes } from './routes';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function AppStack() {
  const container = useNavigationContainerRef<Routes>();
  useSignInOnExpiry(container);
  useEffect(preloadReports, []);
  return (
    <NavigationContainer ref={container} theme={THEME} onStateChange={resumeScrolling}>
      <Stack.Navigator
        screenOptions={headerOptions}
        screenLayout={({ children, navigation, route }) => (
          <CrashBoundary goBack={route.name === 'Jobs' ? undefined : navigation.goBack}>
            {children}
          </CrashBoundary>
        )}
      >
        <Stack.Screen
          name="Jobs"
          component={JobList}
          options={({ navigation }) => ({
            headerRight: () => (
              <HeaderButton
                label="Settings"
                icon="settings-outline"
                onPress={() => navigation.navigate('Settings')}
              />
            ),
          })}
        />
        <Stack.Screen name="Job" component={JobEditor} />
        <Stack.Screen
          name="Camera"
          component={JobCamera}
          options={{ headerShown: false, gestureEnabled: false }}
        />
        <Stack.Screen name="Photo" component={PhotoViewer} />
        <Stack.Screen name="Report" component={ReportPreview} />
        <Stack.Screen name="Settings" component={SettingsMenu} />
        <Stack.Screen
          name="BusinessProfile"
          component={BusinessProfileEditor}
          options={{ title: 'Business profile' }}
        />
        <Stack.Screen name="StampStyle" component={StampStyle} options={{ title: 'Stamp style' }} />
        <Stack.Screen name="Upgrade" component={Upgrade} />
        <Stack.Screen name="SignIn" component={SignIn} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Account" component={AccountDetails} />
        <Stack.Screen name="PaymentsSetup" component={PaymentsSetup} options={{ title: 'Payments setup' }} />
        <Stack.Screen name="Versions" component={Versions} options={{ title: 'Other versions' }} />
        <Stack.Screen name="PortalLink" component={PortalLinkSheet} options={{ title: 'Portal link' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
