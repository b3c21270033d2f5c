import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {BounceGuard} from 'components/BounceGuard';
import {createQueryClient} from 'context/queries';
import {ServicesContext} from 'context/services';
import {StartupScene} from 'scenes/startup';
import type {Services} from 'services';
import {ThemeProvider} from 'theme';

export function App({services}: {services: Services}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <StatusBar hidden />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <BounceGuard>
                <StartupScene />
              </BounceGuard>
            </QueryClientProvider>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
