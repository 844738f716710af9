import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PushMonitor } from '../features/notifications/PushMonitor';
import { SosMonitor } from '../features/sos/SosMonitor';
import { useOptionalSosAccount } from '../features/sos/useSos';
import { UsageMonitor } from '../monitoring/UsageMonitor';
import { SessionProvider } from '../session/SessionProvider';
import { useSession } from '../session/useSession';
import { useColors } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { STACK_SCREEN_OPTIONS } from './StackLayout';
import { useStartup } from './useStartup';

export function RootLayout(): ReactElement | null {
  const sessionStore = useStartup();
  const { background } = useColors();
  if (!sessionStore) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
          <StatusBar style="auto" />
          <SessionProvider sessionStore={sessionStore}>
            <GuardedStack />
            <SosMonitor />
            <PushMonitor />
            <UsageMonitor />
          </SessionProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function GuardedStack(): ReactElement {
  const role = useSession().account?.user.role;
  const canUseSos = useOptionalSosAccount() !== null;
  return (
    <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'citizen'}>
        <Stack.Screen name="(citizen)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'official'}>
        <Stack.Screen name="(official)" />
      </Stack.Protected>
      {/* Outside (citizen), so that a revoked session does not close these screens. */}
      <Stack.Protected guard={canUseSos}>
        <Stack.Screen name="sos-picker" />
        <Stack.Screen name="sos-alert" />
      </Stack.Protected>
    </Stack>
  );
}
