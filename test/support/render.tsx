import { createNavigationContainerRef, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ScreenParams } from '@/navigation/routes';
import { SharedProviders } from '@/providers/SharedProviders';
import { createQueryClient } from '@/shared/api/query-client';
import { SheetHost } from '@/shared/ui/SheetHost';

import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';
import { fakeRegionBundle } from '../fakes/fake-region-bundle';
import { advanceTime } from './clock';

export interface RenderOptions {
  platform?: FakePlatform;
  /** Providers to mount between the shared ones and the navigator. */
  Wrapper?: ComponentType<{ children: ReactNode }>;
}

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<ScreenParams>();
let unhandledRoute: object | undefined;

/** The focused route; under `renderWithProviders`, the route that the component last navigated to. */
export function getCurrentRoute() {
  return unhandledRoute ?? navigationRef.getCurrentRoute();
}

export async function renderNavigator(navigator: ReactNode, options: RenderOptions, initialState?: InitialState) {
  const { platform = createFakePlatform(), Wrapper = Fragment } = options;
  const queryClient = createQueryClient();
  unhandledRoute = undefined;

  const view = render(
    <GestureHandlerRootView>
      <SharedProviders platform={platform} region={fakeRegionBundle} queryClient={queryClient}>
        <Wrapper>
          <NavigationContainer
            ref={navigationRef}
            initialState={initialState}
            onUnhandledAction={(action) => (unhandledRoute = action.payload)}
          >
            <SheetHost>{navigator}</SheetHost>
          </NavigationContainer>
        </Wrapper>
      </SharedProviders>
    </GestureHandlerRootView>,
  );
  // Lets storage reads and stubbed responses settle.
  await advanceTime(1);
  return { platform, queryClient, unmount: view.unmount };
}

/** Renders one component as the only screen, with the shared providers and fake adapters. */
export function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  return renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Subject">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}
