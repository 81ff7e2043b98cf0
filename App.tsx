import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ServicesContext} from './src/app/hooks';
import {ConfirmProvider} from './src/components/ConfirmProvider';
import {UnderModals} from './src/components/ModalLayer';
import {ThemeProvider} from './src/components/ThemeProvider';
import {SecondTapGuard} from './src/components/taps/SecondTapGuard';
import {MessageProvider} from './src/components/toasts/MessageProvider';
import {Toasts} from './src/components/toasts/Toasts';
import type {Services} from './src/data/services';
import {Ringing} from './src/features/reminders/Ringing';
import {AppCrash} from './src/navigation/AppCrash';
import {LaunchGate} from './src/navigation/LaunchGate';
import {Navigation} from './src/navigation/Navigation';
import {storeFor} from './src/navigation/createStore';
import {deviceServices} from './src/navigation/deviceServices';
import {WhiteGround} from './src/services/photoPicker/WhiteGround';
import {followClockSwitch} from './src/services/system/clockSwitch';

// Before anything is drawn, and also for a notification that is worded with no screen.
followClockSwitch();

export default function App({services = deviceServices()}: {services?: Services}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={AppCrash}>
      <StoreProvider store={storeFor(services)}>
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <GestureHandlerRootView style={styles.root}>
              <SecondTapGuard>
                <MessageProvider>
                  <ThemeProvider>
                    <UnderModals>
                      <Ringing>
                        <ConfirmProvider>
                          <LaunchGate>
                            <Navigation />
                          </LaunchGate>
                        </ConfirmProvider>
                      </Ringing>
                    </UnderModals>
                    <Toasts />
                  </ThemeProvider>
                </MessageProvider>
              </SecondTapGuard>
              <WhiteGround />
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ServicesContext>
      </StoreProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
