import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { onAccountDeleted } from './src/api/client';
import { queryClient } from './src/api/queryClient';
import { ErrorBoundary, ToastHost } from './src/components';
import { forgetAccount } from './src/context/forgetAccount';
import { NativeRoot } from './src/device/ui/nativeRoot';
import { Gate } from './src/navigation/Gate';
import { ThemeProvider } from './src/theme';

// Outside React, because a background task may be the one to hear of it.
onAccountDeleted((userId) => void forgetAccount(userId).catch(console.warn));

export function App(): ReactElement {
  return (
    <NativeRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <Gate />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </NativeRoot>
  );
}
