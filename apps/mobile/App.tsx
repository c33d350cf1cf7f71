import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { onAccountDeleted } from './src/api/client';
import { queryClient } from './src/api/queryClient';
import { ErrorBoundary, ToastHost } from './src/components';
import { eraseAccount } from './src/services/account/eraseAccount';
import { NativeRoot } from './src/device/ui/nativeRoot';
import { Gate } from './src/shell/Gate';
import { ThemeProvider } from './src/theme';

// Outside React, because a background task may be the one to hear of it.
onAccountDeleted((userId) => void eraseAccount(userId).catch(console.warn));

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
