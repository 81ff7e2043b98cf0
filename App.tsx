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
import {Toasts} from './src/components/Toasts';
import {SecondTapGuard} from './src/components/taps/SecondTapGuard';
import type {Services} from './src/data/services';
import {AppCrash} from './src/navigation/AppCrash';
import {LaunchGate} from './src/navigation/LaunchGate';
import {Navigation} from './src/navigation/Navigation';
import {storeFor} from './src/navigation/createStore';
import {deviceServices} from './src/navigation/deviceServices';

export default function App({services = deviceServices()}: {services?: Services}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={AppCrash}>
      <StoreProvider store={storeFor(services)}>
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <GestureHandlerRootView style={styles.root}>
              <SecondTapGuard>
                <ThemeProvider>
                  <UnderModals>
                    <ConfirmProvider>
                      <LaunchGate>
                        <Navigation />
                      </LaunchGate>
                    </ConfirmProvider>
                  </UnderModals>
                  <Toasts />
                </ThemeProvider>
              </SecondTapGuard>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ServicesContext>
      </StoreProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
