import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/CrashBoundary';
import { AccountProvider } from './src/context/AccountContext';
import { DialogProvider } from './src/context/DialogContext';
import { LocationProvider } from './src/context/LocationContext';
import { PlanProvider } from './src/context/PlanContext';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { StampProvider } from './src/context/StampContext';
import { StoreProvider } from './src/context/StoreContext';
import { SyncProvider } from './src/context/SyncContext';
import { AppStack } from './src/navigation/AppStack';

void preventAutoHideAsync();

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <StoreProvider>
        <CrashBoundary>
          <DialogProvider>
            <PreferencesProvider>
              <PlanProvider>
                <LocationProvider>
                  <StampProvider>
                    <AccountProvider>
                      <SyncProvider>
                        <AppStack />
                      </SyncProvider>
                    </AccountProvider>
                  </StampProvider>
                </LocationProvider>
              </PlanProvider>
            </PreferencesProvider>
          </DialogProvider>
        </CrashBoundary>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
