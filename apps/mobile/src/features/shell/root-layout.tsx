import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { queryClient } from '../../lib/queries';
import { usePhone } from '../../lib/use-phone';
import { Notices, PageChrome, useAppFonts, useColors, useScheme, useWide } from '../../ui';
import { Sidebar } from './sidebar';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const wide = useWide();
  const isReady = useAppFonts();
  const isSignedIn = usePhone((state) => state.user !== null);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.ground } }}>
        <PageChrome />
        <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.ground }}>
          {wide && isSignedIn && <Sidebar />}
          <View style={{ flex: 1 }}>
            <Stack screenOptions={{ headerShown: false }} />
          </View>
        </View>
        <Notices />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
