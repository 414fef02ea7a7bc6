import '../global.css';

import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppNavigator } from './navigation/AppNavigator';
import type { RootStackParams } from './navigation/routes';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { FeatureProviders } from './providers/FeatureProviders';
import { SharedProviders } from './providers/SharedProviders';
import { createQueryClient } from './shared/api/query-client';
import type { RegionBundle } from './shared/map/region-bundle';
import type { Platform } from './shared/platform/platform';
import { ThemeScope } from './shared/theme/ThemeScope';
import { useAppFonts } from './shared/theme/useAppFonts';
import { DeferredMount } from './shared/ui/Deferred';
import { SheetHost } from './shared/ui/SheetHost';

interface AppProps {
  platform: Platform;
  /** The entry point decides where deep links come from. */
  navigationProps: Omit<ComponentProps<typeof NavigationContainer<RootStackParams>>, 'children'>;
}

export function App(props: AppProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeScope scheme={scheme} style={styles.fill}>
          <StatusBar style="auto" />
          <SideInsets>
            <ErrorBoundary>
              <LoadedApp {...props} />
            </ErrorBoundary>
          </SideInsets>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** In landscape, keeps every screen and sheet clear of a notch or a side navigation bar. */
function SideInsets({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="flex-1" style={{ marginLeft: left, marginRight: right }}>
        {children}
      </View>
    </View>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the bundled region have loaded. */
function LoadedApp({ platform, navigationProps }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [regionLoad, setRegionLoad] = useState<{ region?: RegionBundle; error?: unknown }>({});
  const areFontsLoaded = useAppFonts();
  const navigationTheme = useNavigationTheme();

  useEffect(() => {
    platform.loadRegionBundle().then(
      (region) => setRegionLoad({ region }),
      (error: unknown) => setRegionLoad({ error }),
    );
  }, [platform]);

  if (regionLoad.error) throw regionLoad.error;
  if (!regionLoad.region || !areFontsLoaded) return null;
  return (
    <DeferredMount>
      <SharedProviders platform={platform} region={regionLoad.region} queryClient={queryClient}>
        <FeatureProviders>
          <NavigationContainer {...navigationProps} theme={navigationTheme} onReady={SplashScreen.hide}>
            <SheetHost>
              <AppNavigator />
            </SheetHost>
          </NavigationContainer>
        </FeatureProviders>
      </SharedProviders>
    </DeferredMount>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
