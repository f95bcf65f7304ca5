import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/src/components/CrashBoundary';
import { Dialog } from '@/src/components/Dialog';
import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { StampLayer } from '@/src/components/StampLayer';
import { StartupGate } from '@/src/components/StartupGate';
import { AccountProvider } from '@/src/context/AccountContext';
import { DialogProvider } from '@/src/context/DialogContext';
import { LocationProvider } from '@/src/context/LocationContext';
import { PlanProvider } from '@/src/context/PlanContext';
import { PreferencesProvider } from '@/src/context/PreferencesContext';
import { StampProvider } from '@/src/context/StampContext';
import { SyncProvider } from '@/src/context/SyncContext';
import { AppStack } from '@/src/navigation/AppStack';

void preventAutoHideAsync();

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <StartupGate>
        <CrashBoundary>
          <DialogProvider Dialog={Dialog}>
            <PreferencesProvider>
              <PlanProvider>
                <LocationProvider>
                  <StampProvider>
                    <AccountProvider>
                      <SyncProvider>
                        <StampLayer>
                          <GestureHandlerRootView>
                            <DoubleTapGuard>
                              <AppStack />
                            </DoubleTapGuard>
                          </GestureHandlerRootView>
                        </StampLayer>
                      </SyncProvider>
                    </AccountProvider>
                  </StampProvider>
                </LocationProvider>
              </PlanProvider>
            </PreferencesProvider>
          </DialogProvider>
        </CrashBoundary>
      </StartupGate>
    </SafeAreaProvider>
  );
}
