import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SessionProvider } from '../session/SessionProvider';
import { useSession } from '../session/useSession';
import { useColors } from '../ui/theme';
import { ToastHost } from '../ui/toast';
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
          </SessionProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function GuardedStack(): ReactElement {
  const role = useSession().account?.user.role;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'citizen'}>
        <Stack.Screen name="(citizen)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'official'}>
        <Stack.Screen name="(official)" />
      </Stack.Protected>
      <Stack.Protected guard={role !== undefined}>
        <Stack.Screen name="(account)" options={{ animation: 'default' }} />
      </Stack.Protected>
    </Stack>
  );
}
