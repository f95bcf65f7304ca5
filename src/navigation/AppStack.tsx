import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentProps } from 'react';

import { PHASE_NAMES } from '@/core/jobs';
import { CrashBoundary } from '@/src/components/CrashBoundary';
import { useDoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { colors } from '@/src/config/theme';
import { useUploadOffer } from '@/src/hooks/useUploadOffer';
import { AccountScreen } from '@/src/screens/account/AccountScreen';
import { PaymentsSetupScreen } from '@/src/screens/account/PaymentsSetupScreen';
import { SignInScreen } from '@/src/screens/account/SignInScreen';
import { UpgradeScreen } from '@/src/screens/account/UpgradeScreen';
import { VersionsScreen } from '@/src/screens/account/VersionsScreen';
import { JobCameraScreen } from '@/src/screens/camera/JobCameraScreen';
import { JobEditorScreen } from '@/src/screens/jobs/JobEditorScreen';
import { JobListScreen } from '@/src/screens/jobs/JobListScreen';
import { AllPhotosScreen } from '@/src/screens/photos/AllPhotosScreen';
import { PhotoViewerScreen } from '@/src/screens/photos/PhotoViewerScreen';
import { PortalLinkScreen } from '@/src/screens/reports/PortalLinkScreen';
import { preloadReports } from '@/src/screens/reports/preload';
import { ReportPreviewScreen } from '@/src/screens/reports/ReportPreviewScreen';
import { BusinessProfileScreen } from '@/src/screens/settings/BusinessProfileScreen';
import { SettingsMenuScreen } from '@/src/screens/settings/SettingsMenuScreen';
import { StampStyleScreen } from '@/src/screens/settings/StampStyleScreen';
import { resumeScrolling } from '@/src/services/device/scrolling';
import type { Routes } from '@/src/types/routes';
import { HeaderButton, headerOptions } from './header';
import { useSignInLinks } from './useSignInLinks';
import { useSignInOnExpiry } from './useSignInOnExpiry';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

function ScreenLayout(props: ComponentProps<typeof CrashBoundary>) {
  useDoubleTapGuard();
  return <CrashBoundary {...props} />;
}

export function AppStack() {
  const container = useNavigationContainerRef<Routes>();
  useSignInOnExpiry(container);
  useSignInLinks(container);
  useUploadOffer();
  useEffect(preloadReports, []);
  return (
    <NavigationContainer ref={container} theme={THEME} onStateChange={resumeScrolling}>
      <Stack.Navigator
        screenOptions={headerOptions}
        screenLayout={({ children, navigation, route }) => (
          <ScreenLayout goBack={route.name === 'Jobs' ? undefined : navigation.goBack}>
            {children}
          </ScreenLayout>
        )}
      >
        <Stack.Screen
          name="Jobs"
          component={JobListScreen}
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
        <Stack.Screen name="Job" component={JobEditorScreen} />
        <Stack.Screen
          name="Camera"
          component={JobCameraScreen}
          options={{ headerShown: false, gestureEnabled: false }}
        />
        <Stack.Screen
          name="AllPhotos"
          component={AllPhotosScreen}
          options={({ route }) => ({ title: `${PHASE_NAMES[route.params.phase]} photos` })}
        />
        {/* On iOS a swipe anywhere would go back, and here it goes to the previous photo. */}
        <Stack.Screen
          name="Photo"
          component={PhotoViewerScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Report" component={ReportPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsMenuScreen} />
        <Stack.Screen
          name="BusinessProfile"
          component={BusinessProfileScreen}
          options={{ title: 'Business profile' }}
        />
        <Stack.Screen name="StampStyle" component={StampStyleScreen} options={{ title: 'Stamp style' }} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen
          name="PaymentsSetup"
          component={PaymentsSetupScreen}
          options={{ title: 'Payments setup' }}
        />
        <Stack.Screen name="Versions" component={VersionsScreen} options={{ title: 'Other versions' }} />
        <Stack.Screen name="PortalLink" component={PortalLinkScreen} options={{ title: 'Portal link' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
